import { readFileSync } from 'node:fs';

/** Whitespace between XML tags is ignored. */
export function assertFileContains(filePath: string, expectedTexts: string[]): void {
  const content = readFileSync(filePath, 'utf8').replace(/>\s+</g, '><');
  const missingTexts = expectedTexts.filter((text) => !content.includes(text));
  if (missingTexts.length > 0) {
    throw new Error(`${filePath} does not contain:\n${missingTexts.join('\n')}`);
  }
}

/** Order and duplicates are ignored. */
export function assertSameValues(subject: string, actual: string[], expected: string[]): void {
  const [actualText, expectedText] = [actual, expected].map((values) =>
    [...new Set(values)].sort().join(', '),
  );
  if (actualText !== expectedText) {
    throw new Error(`${subject} are [${actualText}]; expected [${expectedText}]`);
  }
}
