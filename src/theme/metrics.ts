export const SCREEN_MARGIN = 16;
export const GAP = 12;
export const TOUCH_TARGET = 48;
export const CONTROL_HEIGHT = 52;
export const FLOATING_BUTTON_CLEARANCE = 88;
/** A button that floats over the content would cover it with larger text. */
export const MAX_FLOATING_FONT_SCALE = 1.3;
export const RADIUS = { card: 18, button: 16, field: 14, sheet: 24, pill: 999 };
