export const gap = { 4: 4, 8: 8, 12: 12, 16: 16, 20: 20, 24: 24, 32: 32 } as const;

export const corner = { control: 8, card: 12, large: 16, panel: 22, pill: 999 } as const;

export const size = {
  pageMargin: 16,
  target: 44,
  row: 52,
  bar: 52,
  /** The widest that a column of content grows in a wide window. */
  column: 680,
} as const;

export const duration = { sensor: 110 } as const;

export const floatingShadow = '0 6px 16px rgba(20, 15, 8, 0.18)';

export const spring = { damping: 20, stiffness: 200, mass: 0.6 } as const;
