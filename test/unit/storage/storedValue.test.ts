import * as v from 'valibot';

import { readStoredValue, updateStoredValue } from '@/services/storage/storedValue';

import { createMemoryStorage } from '../../../dev/memoryStorage';

const FORMAT = { key: 'numbers', version: 1, schema: v.array(v.number()), defaultValue: [] };
const VALID_TEXT = '{"version":1,"data":[1]}';
const UNREADABLE_TEXTS = [
  ['empty text', ''],
  ['truncated JSON', '{"version":1,"data":[1'],
  ['a value without a version', '[1]'],
  ['another version', '{"version":2,"data":[1]}'],
  ['data that violates the schema', '{"version":1,"data":["1"]}'],
];

const appendTwo = (numbers) => [...numbers, 2];

function throwStorageError() {
  throw new Error('Storage is unavailable');
}

function createStorage(text) {
  const values = new Map(text === undefined ? [] : [['numbers', text]]);
  return { values, storage: createMemoryStorage(values) };
}

describe('readStoredValue', () => {
  test('returns the stored data', () => {
    expect(readStoredValue(createStorage(VALID_TEXT).storage, FORMAT)).toEqual([1]);
  });

  test('returns the default when the key is absent', () => {
    expect(readStoredValue(createStorage().storage, FORMAT)).toBe(FORMAT.defaultValue);
  });

  test.each(UNREADABLE_TEXTS)('returns the default for %s, and writes nothing', (_name, text) => {
    const { values, storage } = createStorage(text);

    expect(readStoredValue(storage, FORMAT)).toBe(FORMAT.defaultValue);
    expect(Object.fromEntries(values)).toEqual({ numbers: text });
  });

  test('returns the default when the read fails', () => {
    expect(readStoredValue({ getString: throwStorageError }, FORMAT)).toBe(FORMAT.defaultValue);
  });
});

describe('updateStoredValue', () => {
  test('stores the updated data without a backup', () => {
    const { values, storage } = createStorage(VALID_TEXT);

    expect(updateStoredValue(storage, FORMAT, appendTwo)).toEqual([1, 2]);
    expect(Object.fromEntries(values)).toEqual({ numbers: '{"version":1,"data":[1,2]}' });
  });

  test.each(UNREADABLE_TEXTS)('backs up %s before overwriting it', (_name, text) => {
    const { values, storage } = createStorage(text);

    updateStoredValue(storage, FORMAT, appendTwo);

    expect(Object.fromEntries(values)).toEqual({
      numbers: '{"version":1,"data":[2]}',
      'numbers.backup.0': text,
    });
  });

  test('keeps earlier backups', () => {
    const { values, storage } = createStorage('second');
    values.set('numbers.backup.0', 'first');

    updateStoredValue(storage, FORMAT, appendTwo);

    expect(Object.fromEntries(values)).toMatchObject({
      'numbers.backup.0': 'first',
      'numbers.backup.1': 'second',
    });
  });

  test('keeps unreadable text when its backup cannot be written', () => {
    const { values, storage } = createStorage('unreadable');
    const setString = (key, text) =>
      key === 'numbers' ? values.set(key, text) : throwStorageError();

    expect(updateStoredValue({ ...storage, setString }, FORMAT, appendTwo)).toBeNull();
    expect(values.get('numbers')).toBe('unreadable');
  });

  test.each(['getString', 'setString'])(
    'returns null and keeps the text when %s fails',
    (methodName) => {
      const { values, storage } = createStorage(VALID_TEXT);
      const failingStorage = { ...storage, [methodName]: throwStorageError };

      expect(updateStoredValue(failingStorage, FORMAT, appendTwo)).toBeNull();
      expect(Object.fromEntries(values)).toEqual({ numbers: VALID_TEXT });
    },
  );
});
