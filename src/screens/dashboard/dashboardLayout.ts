/** The heights at the default text size, shared by the cards and their skeleton. */
export const heights = {
  monthCard: 118,
  figureTile: 82,
  sevenDayPlot: 60,
  sevenDayCard: 136,
  quickSaleTile: 52,
} as const;

/** The safe-area height that shows every card and both rows of tiles above the "Add sale" button. */
export const FULL_LAYOUT_HEIGHT = 755;
