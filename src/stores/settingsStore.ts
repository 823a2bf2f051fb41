import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Settings } from '@/models/settings';
import { SETTINGS_FORMAT } from '@/services/storage/settingsFormat';

import type { Persistence } from './persistence';

export interface SettingsState extends Settings {
  /** `changes` apply until the next launch even when they cannot be saved. */
  updateSettings(changes: Partial<Settings>): void;
}

export function createSettingsStore(persistence: Persistence): StoreApi<SettingsState> {
  return createStore((set) => ({
    ...persistence.readValue(SETTINGS_FORMAT),
    updateSettings: (changes) => {
      set(changes);
      persistence.updateValue(SETTINGS_FORMAT, (settings) => ({ ...settings, ...changes }));
    },
  }));
}
