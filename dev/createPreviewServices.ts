import { Asset } from 'expo-asset';

import type { AppServices, DatabaseConnection } from '@/platform/appServices';

import { createMemoryStorage } from './memoryStorage';
import { createPreviewClock } from './previewClock';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import { createPreviewLocation } from './previewLocation';
import { openSqlJsDatabase } from './sqlJsDatabase';

async function openPreviewDatabase(isCorrupt: boolean): Promise<DatabaseConnection> {
  const response = await fetch(Asset.fromModule(require('@assets/data/metro.db')).uri);
  const bytes = new Uint8Array(await response.arrayBuffer());
  return openSqlJsDatabase(isCorrupt ? bytes.slice(0, bytes.length / 2) : bytes);
}

/** Creates the browser stand-ins. `parameters` select a state: `location`, `now` and `dataset`. */
export function createPreviewServices(parameters: URLSearchParams): AppServices {
  return {
    storage: createMemoryStorage(),
    location: createPreviewLocation(parameters.get('location')),
    clock: createPreviewClock(parameters.get('now')),
    DateTimePicker: PreviewDateTimePicker,
    urlOpener: {
      openUrl: async (url) => {
        window.open(url, '_blank', 'noopener');
      },
      openSettings: async () => window.alert('On a phone, this opens the system settings.'),
    },
    openDatabase: () => openPreviewDatabase(parameters.get('dataset') === 'corrupt'),
    getLanguageTags: () => [...navigator.languages],
    subscribeToResume: (listener) => {
      window.addEventListener('focus', listener);
      return () => window.removeEventListener('focus', listener);
    },
    requestConfirmation: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
    shareText: async (text) => window.alert(text),
  };
}
