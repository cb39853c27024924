export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, huge: 32 } as const;

export const corner = { card: 12, button: 14, panel: 16, pill: 999 } as const;

export const TOUCH_TARGET = 44;
export const PRESSED_SCALE = 0.97;
export const READING_WIDTH = 760;

/** From this window width, a list and its detail stand side by side. */
export const SPLIT_WIDTH = 900;
