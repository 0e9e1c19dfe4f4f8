export const GUTTER = 16;
export const GAP = 10;
export const BUTTON_HEIGHT = 54;
export const MIN_TOUCH_SIZE = 48;

export const RADII = { panel: 20, button: 16, field: 14, tile: 13, sheet: 28, pill: 999 };
