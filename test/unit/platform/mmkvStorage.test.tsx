import { createMMKV } from 'react-native-mmkv';

import { createMmkvStorage } from '@/platform/mmkvStorage';

beforeEach(() => {
  const values = new Map();
  createMMKV.mockReset().mockReturnValue({
    getString: (key) => values.get(key),
    set: (key, value) => values.set(key, value),
  });
});

test('a value is read back after a restart', () => {
  createMmkvStorage().setString('settings', '{}');

  expect(createMmkvStorage().getString('settings')).toBe('{}');
});

test('the file is opened once, under its permanent id and with recovery enabled', () => {
  const storage = createMmkvStorage();

  storage.getString('settings');
  storage.getString('favourites');

  expect(createMMKV.mock.calls).toEqual([[{ id: 'anden', recoveryStrategy: 'recover-on-error' }]]);
});

test('a failure to open the file affects only that call', () => {
  createMMKV.mockImplementationOnce(() => {
    throw new Error('Failed to create MMKV instance!');
  });
  const storage = createMmkvStorage();

  expect(() => storage.getString('settings')).toThrow('Failed to create');
  expect(storage.getString('settings')).toBeUndefined();
});
