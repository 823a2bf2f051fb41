import * as v from 'valibot';

import type { KeyValueStorage } from '@/platform/appServices';

/** A value is stored under `key` as the JSON text `{ "version": version, "data": value }`. */
export interface StoredValueFormat<Value> {
  key: string;
  version: number;
  schema: v.GenericSchema<unknown, Value>;
  defaultValue: Value;
}

function parseStoredText<Value>(
  text: string | undefined,
  format: StoredValueFormat<Value>,
): Value | null {
  const envelopeSchema = v.object({ version: v.literal(format.version), data: format.schema });
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), envelopeSchema), text);
  return result.success ? result.output.data : null;
}

function backUpText(storage: KeyValueStorage, key: string, text: string): void {
  let backupIndex = 0;
  while (storage.getString(`${key}.backup.${backupIndex}`) !== undefined) {
    backupIndex += 1;
  }
  storage.setString(`${key}.backup.${backupIndex}`, text);
}

/** Returns the stored value, or the default when it is absent or unreadable. Never writes. */
export function readStoredValue<Value>(
  storage: KeyValueStorage,
  format: StoredValueFormat<Value>,
): Value {
  try {
    return parseStoredText(storage.getString(format.key), format) ?? format.defaultValue;
  } catch {
    return format.defaultValue;
  }
}

/**
 * Stores and returns `update(current)`, or returns null when the storage fails. `current` is read
 * from the storage, so a read that failed earlier cannot cause data loss. Unreadable text is copied
 * to a backup key before it is overwritten.
 */
export function updateStoredValue<Value>(
  storage: KeyValueStorage,
  format: StoredValueFormat<Value>,
  update: (current: Value) => Value,
): Value | null {
  try {
    const text = storage.getString(format.key);
    const current = parseStoredText(text, format);
    if (text !== undefined && current === null) {
      backUpText(storage, format.key, text);
    }
    const data = update(current ?? format.defaultValue);
    storage.setString(format.key, JSON.stringify({ version: format.version, data }));
    return data;
  } catch {
    return null;
  }
}
