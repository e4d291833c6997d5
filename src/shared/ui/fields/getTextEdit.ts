interface TextEdit {
  insertedText: string;
  removedText: string;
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
  };
}
