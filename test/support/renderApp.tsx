import { act, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '@/App';

import { createMemoryStorage } from '../../dev/memoryStorage';
import { openSqlJsDatabase } from '../../dev/sqlJsDatabase';
import { readBundledDatabase } from '../../scripts/database/bundledDatabase';
import { createFakeClock } from '../fakes/fakeClock';
import { FakeDateTimePicker } from '../fakes/FakeDateTimePicker';
import { createFakeLocationProvider } from '../fakes/fakeLocationProvider';
import { createFakeUrlOpener } from '../fakes/fakeUrlOpener';

const TUESDAY_MORNING = '2027-01-12T08:00+01:00';

/**
 * Renders the whole app on fakes and waits for its first screen. `serviceOverrides` replace
 * members of `AppServices`. To restart, unmount and render again with the same `storage`.
 */
export async function renderApp({
  now = TUESDAY_MORNING,
  timeZone = 'Europe/Madrid',
  languageTag = 'en-GB',
  databaseBytes = readBundledDatabase(),
  ...serviceOverrides
} = {}) {
  // sql.js compiles its WebAssembly in real time, which `waitFor` on fake timers does not await.
  const connection = await openSqlJsDatabase(databaseBytes);
  const resumeListeners = new Set();
  const services = {
    storage: createMemoryStorage(),
    location: createFakeLocationProvider(),
    urlOpener: createFakeUrlOpener(),
    clock: createFakeClock(now, timeZone),
    DateTimePicker: FakeDateTimePicker,
    openDatabase: async () => connection,
    getLanguageTags: () => [languageTag],
    subscribeToResume: (listener) => {
      resumeListeners.add(listener);
      return () => resumeListeners.delete(listener);
    },
    requestConfirmation: jest.fn(async () => true),
    shareText: jest.fn(async () => {}),
    ...serviceOverrides,
  };

  render(<App services={services} />);
  await waitFor(() => expect(screen.toJSON()).not.toBeNull());

  return {
    services,
    resumeApp: () => act(async () => resumeListeners.forEach((listener) => listener())),
  };
}
