export interface TextEdit {
  insertedText: string;
  removedText: string;
  /** The unchanged text after the edit. */
  followingText: string;
}

/** Returns the smallest single replacement that turns `previous` into `next`. */
export function getTextEdit(previous: string, next: string): TextEdit {
  const maxCommonLength = Math.min(previous.length, next.length);

  let prefixLength = 0;
  while (prefixLength < maxCommonLength && previous[prefixLength] === next[prefixLength]) {
    prefixLength += 1;
  }

  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxCommonLength &&
    previous.at(-1 - suffixLength) === next.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }

  return {
    insertedText: next.slice(prefixLength, next.length - suffixLength),
    removedText: previous.slice(prefixLength, previous.length - suffixLength),
    followingText: next.slice(next.length - suffixLength),
  };
}

/** Returns the index in `regroupedText` that has the same digits after it as `edit` had. */
export function findCaretIndex(regroupedText: string, edit: TextEdit): number {
  const followingDigitCount = edit.followingText.replace(/\D/g, '').length;
  const digits = [...regroupedText.matchAll(/\d/g)];
  const precedingDigit = digits[digits.length - followingDigitCount - 1];
  return precedingDigit ? precedingDigit.index + 1 : (digits[0]?.index ?? 0);
}
