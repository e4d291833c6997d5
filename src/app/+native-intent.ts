/** Ginti has no deep links. Ignoring them keeps another app from bypassing edit mode's guards. */
export function redirectSystemPath(): string {
  return '/';
}
