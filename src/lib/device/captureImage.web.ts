import type { View } from 'react-native';
import { addedFonts } from './addFont.web';

const PHONE_PIXEL_RATIO = 3;

/** View-shot's own engine, called directly because view-shot would keep to a monitor's one pixel a point. */
export async function captureImage(view: View): Promise<string> {
  const { default: html2canvas } = await import('html2canvas');
  const canvas = await html2canvas(view as unknown as HTMLElement, {
    scale: PHONE_PIXEL_RATIO,
    logging: false,
    // Words are placed by measuring them in this copy.
    onclone: (copy) => addedFonts.forEach((font) => copy.fonts.add(font)),
  });
  return canvas.toDataURL('image/png');
}
