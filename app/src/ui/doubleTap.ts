/** The longest interval between the two presses of a double tap. */
export const DOUBLE_TAP_INTERVAL_MS = 600;
