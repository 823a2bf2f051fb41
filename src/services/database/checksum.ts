export const CHECKSUM_TABLE_NAME = 'table_checksum';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;
const BYTES_PER_WORD = Int32Array.BYTES_PER_ELEMENT;

/** Ensures that the last complete word includes the last byte of the content. */
const PADDING = ' '.repeat(BYTES_PER_WORD - 1);

/**
 * Hashes a table's values with the FNV-1a step, one 32-bit word at a time for speed. SQLite stores
 * no checksums, so a flipped bit would otherwise read as a valid, wrong value.
 */
export function computeChecksum(valuesByRow: unknown[][]): number {
  const bytes = new TextEncoder().encode(JSON.stringify(valuesByRow) + PADDING);
  const wordCount = Math.floor(bytes.length / BYTES_PER_WORD);
  const words = new Int32Array(bytes.buffer, bytes.byteOffset, wordCount);
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < wordCount; index += 1) {
    hash = Math.imul(hash ^ words[index], FNV_PRIME);
  }
  return hash;
}
