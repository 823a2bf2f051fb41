/**
 * Splits the output of `normalizeText` into words and numbers, so that `t4` equals `t 4`. Drops
 * the ordinal indicators of abbreviations such as `pº` and `mª`.
 */
export function splitWords(normalizedText: string): string[] {
  return normalizedText.match(/\d+|[^\d ºª]+/g) ?? [];
}
