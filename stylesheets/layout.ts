export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  gutter: 16,
} as const;

export const radii = {
  input: 12,
  card: 16,
  panel: 20,
  round: 999,
} as const;

export const MIN_TARGET_SIZE = 48;

/** Excludes the status bar. */
export const HEADER_HEIGHT = 52;

/** For map overlays and the revealed card only. */
export const OVERLAY_SHADOW = '0 2px 10px rgba(6, 57, 90, 0.22)';

/** Caps text scaling in bars and tiles, whose size cannot grow with it. */
export const MAX_COMPACT_FONT_SCALE = 1.2;
