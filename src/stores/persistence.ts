import type { KeyValueStorage } from '@/platform/appServices';
import {
  readStoredValue,
  type StoredValueFormat,
  updateStoredValue,
} from '@/services/storage/storedValue';

/** Storage access for stores. */
export interface Persistence {
  readValue<Value>(format: StoredValueFormat<Value>): Value;
  /** Returns the saved value, or null after reporting that it could not be saved. */
  updateValue<Value>(
    format: StoredValueFormat<Value>,
    update: (current: Value) => Value,
  ): Value | null;
}

export function createPersistence(storage: KeyValueStorage, onSaveError: () => void): Persistence {
  return {
    readValue: (format) => readStoredValue(storage, format),
    updateValue: (format, update) => {
      const savedValue = updateStoredValue(storage, format, update);
      if (savedValue === null) {
        onSaveError();
      }
      return savedValue;
    },
  };
}
