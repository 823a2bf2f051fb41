import { SPACING } from './theme';

/** Diameter of a round button, and height of the search pill. */
export const MAP_CONTROL_SIZE = 46;

/** Distance from the floating controls to the edges of the safe area. */
export const MAP_CONTROL_MARGIN = SPACING.md;

/** Height of the bottom panel at the default text size. */
export const MAP_PANEL_HEIGHT = 76;

/** Height of the collapsed attribution and its gap, at the default text size. */
export const MAP_ATTRIBUTION_HEIGHT = 28;

/** Width of the search pill and of the bottom panel on a wide screen. */
export const MAX_MAP_CARD_WIDTH = 420;

/** Their width on a rotated phone. */
export const SIDE_CARD_WIDTH = 296;
