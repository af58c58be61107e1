export const SCREEN_MARGIN = 16;
export const CARD_GAP = 12;
/** Android's minimum, which also exceeds the 44 points of iOS. */
export const TOUCH_TARGET = 48;
/** Width of the centered column on a tablet. */
export const MAX_CONTENT_WIDTH = 640;
/** Bottom padding that lets a list's last row scroll clear of the floating action button. */
export const FAB_CLEARANCE = 96;
export const ANIMATION_MS = 200;

export const RADIUS = { tag: 8, chip: 12, card: 16, control: 24 };
