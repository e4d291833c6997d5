/** Ginti has no deep links. Ignoring them keeps another app from bypassing edit mode's guards. */
export function redirectSystemPath({ initial }: { initial: boolean }): string | null {
  return initial ? '/' : null;
}
