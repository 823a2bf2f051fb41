/**
 * Returns true when `text` starts with `prefix` after at most one edit: a wrong, extra or missing
 * character, or a transposition of two adjacent characters.
 */
export function startsWithinOneEdit(text: string, prefix: string): boolean {
  let index = 0;
  while (index < prefix.length && prefix[index] === text[index]) {
    index += 1;
  }
  const remainder = prefix.slice(index + 1);
  if (text.startsWith(remainder, index + 1) || text.startsWith(remainder, index)) {
    return true;
  }
  return (
    text[index + 1] === prefix[index] &&
    (text.startsWith(remainder, index + 2) ||
      (text[index] === remainder[0] && text.startsWith(remainder.slice(1), index + 2)))
  );
}

/**
 * Returns the ordered pairs among the first three characters. When `startsWithinOneEdit` accepts a
 * prefix of three or more characters, the two texts share a pair, so the pairs serve as index keys.
 */
export function getLeadingPairs(text: string): string[] {
  return [text.slice(0, 2), text.charAt(0) + text.charAt(2), text.slice(1, 3)];
}
