/** The room at the plot's left for the types' digits. */
export const DIGITS_WIDTH = 20;

export const PLOT_HEIGHT = 180;

/** Each of the two rows under the plot: movements a day, then dates. */
export const AXIS_ROW_HEIGHT = 22;
