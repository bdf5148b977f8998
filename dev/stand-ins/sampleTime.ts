/** Saturday, January 9, 2027, at 9:41 local time. */
export const SAMPLE_TIME = new Date(2027, 0, 9, 9, 41)
