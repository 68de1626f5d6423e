/** The mark is a half-unrolled mat seen from the side. Stroke it with round caps and no fill. */
export const LOGO_PATH =
  'M88 80H42A30 30 0 0 1 42 20A23 23 0 0 1 42 66A16 16 0 0 1 42 34A9 9 0 0 1 42 52';
export const LOGO_VIEW_BOX_SIZE = 100;
export const LOGO_STROKE_WIDTH = 7;
