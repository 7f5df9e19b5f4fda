import { BACKGROUND_IDS, colorsFor } from './colors';

// WCAG 2's relative luminance and contrast ratio.
function luminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const value = parseInt(hex, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a, b) {
  const ratio = (luminance(a) + 0.05) / (luminance(b) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

const GROUNDS = ['page', 'wash', 'recessed', 'card'];
const TINTS = ['actionTint', 'currentTint', 'successTint', 'dangerTint'];
const TEXT = ['text', 'textSecondary', 'textQuiet', 'action', 'currentText', 'success', 'danger'];

test.each(BACKGROUND_IDS.flatMap((id) => ['light', 'dark'].map((scheme) => [id, scheme])))(
  'on %s, %s, text has a contrast of 4.5 and shapes of 3',
  (id, scheme) => {
    const colors = colorsFor(scheme, id);
    const weak = (inks, grounds, least) =>
      inks.flatMap((ink) => grounds.filter((on) => contrast(colors[ink], colors[on]) < least).map((on) => [ink, on]));
    expect(weak(TEXT, [...GROUNDS, ...TINTS], 4.5)).toEqual([]);
    expect(weak(['onAction'], ['action'], 4.5)).toEqual([]);
    expect(weak(['current', 'control'], GROUNDS, 3)).toEqual([]);
  },
);
