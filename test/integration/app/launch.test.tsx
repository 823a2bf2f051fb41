import { screen } from '@testing-library/react-native';

import { createMemoryStorage } from '../../../dev/memoryStorage';
import { readBundledDatabase } from '../../../scripts/database/bundledDatabase';
import { renderApp } from '../../support/renderApp';
import { planRoute } from '../../support/routeActions';
import { pressButton } from '../../support/userActions';

afterEach(() => jest.restoreAllMocks());

describe('with a truncated database', () => {
  const databaseBytes = readBundledDatabase().slice(0, 50_000);

  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

  test('a blocking error replaces the tabs', async () => {
    await renderApp({ databaseBytes });

    expect(screen.getByText('Reinstall or update the app')).toBeOnTheScreen();
    expect(screen.queryByTestId('tab-Map')).toBeNull();
  });

  test('the storage is not written', async () => {
    const storage = { getString: () => 'unreadable', setString: jest.fn() };

    await renderApp({ databaseBytes, storage });

    expect(storage.setString).not.toHaveBeenCalled();
  });
});

test('a render error offers a retry that restores the app', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const getNow = jest.fn(() => {
    throw new Error('Clock is unavailable');
  });
  await renderApp({ clock: { getNow, getTimeZone: () => 'Europe/Madrid' } });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  getNow.mockImplementation(() => new Date('2027-01-12T08:00+01:00'));
  await pressButton('Try again');

  expect(screen.getByTestId('tab-Map')).toBeOnTheScreen();
});

test('a failed save is reported, and the route is still shown', async () => {
  const setString = () => {
    throw new Error('No space left on device');
  };
  await renderApp({ storage: { ...createMemoryStorage(), setString } });

  await planRoute('Sol', 'Tribunal');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByTestId('route-summary')).toBeOnTheScreen();
});

test('the language follows the phone when the app resumes', async () => {
  const getLanguageTags = jest.fn(() => ['en-GB']);
  const { resumeApp } = await renderApp({ getLanguageTags });

  getLanguageTags.mockReturnValue(['es-ES']);
  await resumeApp();

  expect(screen.getByTestId('tab-Route')).toHaveAccessibleName('Ruta');
});
