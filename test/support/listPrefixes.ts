/** Returns the text after each keystroke, from the one that reaches `minLength`. */
export function listPrefixes(text: string, minLength: number): string[] {
  return [...text].map((_, index) => text.slice(0, index + 1)).slice(minLength - 1);
}
