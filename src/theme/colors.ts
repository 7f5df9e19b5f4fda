type Scheme = 'light' | 'dark';

export const BACKGROUND_IDS = ['parchment', 'plain', 'olive', 'sand', 'sky'] as const;
type BackgroundId = (typeof BACKGROUND_IDS)[number];

/** A screen fades from `wash` at its top into `page`. The reader uses `page` alone. */
type Grounds = Record<'page' | 'wash' | 'recessed' | 'card' | 'outline', string>;

const GROUNDS: Record<BackgroundId, Record<Scheme, Grounds>> = {
  parchment: {
    light: { page: '#f6f3ed', wash: '#f6f3ed', recessed: '#eee9df', card: '#fffdf8', outline: '#e4ddce' },
    dark: { page: '#161a26', wash: '#161a26', recessed: '#0f121b', card: '#1d2233', outline: '#2a3045' },
  },
  plain: {
    light: { page: '#ffffff', wash: '#f4f4f5', recessed: '#efeff1', card: '#fafafa', outline: '#e0e0e3' },
    dark: { page: '#000000', wash: '#0c0c0f', recessed: '#0c0c0f', card: '#16161a', outline: '#2a2a30' },
  },
  olive: {
    light: { page: '#eff3ea', wash: '#e1ebd9', recessed: '#e3eadc', card: '#fbfdf8', outline: '#d5dfcc' },
    dark: { page: '#121c18', wash: '#182b22', recessed: '#0c1310', card: '#1a2822', outline: '#283b33' },
  },
  sand: {
    light: { page: '#f7ecd7', wash: '#f3e2c3', recessed: '#f0e2c8', card: '#fef8ea', outline: '#e5d4b3' },
    dark: { page: '#1e1913', wash: '#2a2116', recessed: '#15110c', card: '#29221a', outline: '#3d3327' },
  },
  sky: {
    light: { page: '#eef3f8', wash: '#dde8f4', recessed: '#e1e9f2', card: '#fafcff', outline: '#d2dde9' },
    dark: { page: '#0e1b27', wash: '#12283b', recessed: '#09121b', card: '#152636', outline: '#23394e' },
  },
};

const INKS = {
  light: {
    text: '#1a1712',
    textSecondary: '#5d5346',
    textQuiet: '#695e50',
    action: '#33437a',
    onAction: '#ffffff',
    current: '#a2731f',
    currentText: '#755217',
    success: '#1f6640',
    danger: '#a12a22',
    control: '#857a6a',
  },
  dark: {
    text: '#e8e3d8',
    textSecondary: '#c1c6d4',
    textQuiet: '#b1b8cd',
    action: '#adbcf8',
    onAction: '#161a26',
    current: '#c89a48',
    currentText: '#fad486',
    success: '#86d6a5',
    danger: '#ffaea5',
    control: '#7b849e',
  },
} satisfies Record<Scheme, Record<string, string>>;

// Tints are mixed from purer hues than the inks, which would turn grey on a warm card or a navy one.
const DYES = {
  light: { action: '#3554d1', current: '#d1921f', success: '#1c9450', danger: '#d6362a', share: 0.12 },
  dark: { action: '#6f8cff', current: '#eb9d00', success: '#12b556', danger: '#f53d2e', share: 0.18 },
};

/** A solid colour that is `share` of `ink` over `ground`. Solid, since transparency blotches overlapping marks. */
export function blend(ink: string, ground: string, share: number): string {
  const channel = (color: string, at: number) => parseInt(color.slice(at, at + 2), 16);
  const mixed = [1, 3, 5].map((at) => Math.round(channel(ink, at) * share + channel(ground, at) * (1 - share)));
  return `#${mixed.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
}

function buildColors(scheme: Scheme, background: BackgroundId) {
  const grounds = GROUNDS[background][scheme];
  const inks = INKS[scheme];
  const dyes = DYES[scheme];
  // Blue over the sand card would still be grey.
  const underAction = scheme === 'light' ? GROUNDS.parchment.light.card : grounds.card;
  return {
    ...grounds,
    ...inks,
    scheme,
    actionTint: blend(dyes.action, underAction, dyes.share),
    currentTint: blend(dyes.current, grounds.card, 0.2),
    successTint: blend(dyes.success, grounds.card, dyes.share),
    dangerTint: blend(dyes.danger, grounds.card, dyes.share),
    scrim: scheme === 'light' ? 'rgba(10, 12, 20, 0.4)' : 'rgba(0, 0, 0, 0.6)',
  };
}

/** Indigo (`action`) is for actions and selection. Brass (`current`) marks the one current thing on a screen. */
export type Colors = ReturnType<typeof buildColors>;

const built: Record<string, Colors> = {};

export const colorsFor = (scheme: Scheme, background: BackgroundId): Colors =>
  (built[`${scheme} ${background}`] ??= buildColors(scheme, background));
