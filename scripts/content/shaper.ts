import { readQuranFont } from './sources/quran';

/** In em. */
export interface Shape {
  width: number;
  /** How far ink reaches past the advance, on each side. */
  overhangRight: number;
  overhangLeft: number;
  /** Characters for which the font has no glyph. */
  missingGlyphs: number;
}

export type Shaper = (text: string) => Shape;

/** Shapes one run, Arabic letters or digits, in the Quran font, as the platforms' own text engines do. */
export async function quranShaper(): Promise<Shaper> {
  const harfbuzz = await import('harfbuzzjs');
  const face = new harfbuzz.Face(new harfbuzz.Blob(new Uint8Array(readQuranFont()).buffer));
  const font = new harfbuzz.Font(face);
  const buffer = new harfbuzz.Buffer();
  const known = new Map<string, Shape>();

  function shape(text: string): Shape {
    buffer.reset();
    buffer.addText(text);
    buffer.guessSegmentProperties();
    if (/^[٠-٩]+$/.test(text)) buffer.setDirection(harfbuzz.Direction.LTR);
    harfbuzz.shape(font, buffer);

    const glyphs = buffer.getGlyphInfos().map(({ codepoint }) => codepoint);
    let pen = 0;
    let inkLeft = 0;
    let inkRight = 0;
    buffer.getGlyphPositions().forEach(({ xAdvance, xOffset }, at) => {
      const ink = font.glyphExtents(glyphs[at] ?? 0);
      if (ink?.width) {
        inkLeft = Math.min(inkLeft, pen + xOffset + ink.xBearing);
        inkRight = Math.max(inkRight, pen + xOffset + ink.xBearing + ink.width);
      }
      pen += xAdvance;
    });
    return {
      width: pen / face.upem,
      overhangRight: Math.max(0, inkRight - pen) / face.upem,
      overhangLeft: -inkLeft / face.upem,
      missingGlyphs: glyphs.filter((glyph) => glyph === 0).length,
    };
  }

  return (text) => {
    const result = known.get(text) ?? shape(text);
    known.set(text, result);
    return result;
  };
}
