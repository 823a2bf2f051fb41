export const CHECKSUM_TABLE_NAME = 'table_checksum';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/**
 * Returns the 32-bit FNV-1a hash of a table's values. SQLite stores no checksums, so a flipped bit
 * would otherwise read as a valid, wrong value.
 */
export function computeChecksum(valuesByRow: unknown[][]): number {
  const text = JSON.stringify(valuesByRow);
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return hash;
}
