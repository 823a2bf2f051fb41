import { createMMKV, type MMKV } from 'react-native-mmkv';

import type { KeyValueStorage } from './appServices';

/** Names the storage file. Changing it loses every rider's favourites and settings. */
const STORAGE_ID = 'anden';

/** Opens the file on first use, so that a failure reaches a caller that handles storage errors. */
export function createMmkvStorage(): KeyValueStorage {
  let mmkv: MMKV | undefined;

  function getMmkv(): MMKV {
    // By default, MMKV discards the whole file after a CRC or length error.
    mmkv ??= createMMKV({ id: STORAGE_ID, recoveryStrategy: 'recover-on-error' });
    return mmkv;
  }

  return {
    getString: (key) => getMmkv().getString(key),
    setString: (key, value) => getMmkv().set(key, value),
  };
}
