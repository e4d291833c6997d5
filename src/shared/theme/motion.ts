/** Animation durations in milliseconds. */
export const DURATIONS = {
  press: 100,
  dialog: 160,
  thumb: 220,
  sheet: 280,
  skeleton: 700,
};
