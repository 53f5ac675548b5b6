/** The rows of a list that its screen's first frame waits for. The rest follow during the fade. */
export const FIRST_FRAME_ROW_COUNT = 4;
