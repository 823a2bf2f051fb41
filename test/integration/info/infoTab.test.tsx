import { screen } from '@testing-library/react-native';

import { serializeDataset } from '../../../scripts/database/serializeDataset';
import { createFakeUrlOpener } from '../../fakes/fakeUrlOpener';
import { createClosure } from '../../fixtures/createClosure';
import { createDataset } from '../../fixtures/createDataset';
import { renderApp } from '../../support/renderApp';
import { openTab, pressButton, pressControl } from '../../support/userActions';

/** Uses the bundled dataset unless `tables` gives the overrides of a synthetic one. */
async function renderInfoTab({ tables = undefined, ...options } = {}) {
  const databaseBytes = tables && (await serializeDataset(createDataset(tables)));
  const app = await renderApp({ databaseBytes, ...options });
  await openTab('Info');
  return app;
}

describe('overview', () => {
  test.each([
    ['01:30', 'The metro is open', 'Last trains leave the termini at 01:30'],
    ['01:31', 'The metro is closed', 'Opens at 06:00'],
  ])('shows the opening status at %s', async (time, expectedTitle, expectedMessage) => {
    await renderInfoTab({ now: `2027-01-12T${time}+01:00`, tables: {} });

    expect(screen.getByRole('alert')).toHaveTextContent(expectedTitle + expectedMessage);
  });

  test('marks special hours that are not yet announced as expected', async () => {
    const name = { en: 'Festival', es: 'Fiesta' };
    const specialHours = [
      { date: '2027-01-20', name, open: '08:00', close: '21:30', isConfirmed: false },
    ];
    await renderInfoTab({ tables: { specialHours } });

    expect(screen.getByText('08:00–21:30')).toBeOnTheScreen();
    expect(screen.getByText(/20 Jan · expected$/)).toBeOnTheScreen();
  });

  test.each([
    ['2026-12-20', 'From 1 January 2027 to 31 January 2027.'],
    ['2027-01-12', 'Until 31 January 2027.'],
    ['2027-02-10', 'Announced until 31 January 2027; reopening unconfirmed.'],
  ])('describes the period of a closure on %s', async (date, expectedPeriod) => {
    const closures = [
      createClosure({ scope: 'line', lineId: '1', unconfirmedUntil: '2027-02-28' }),
    ];
    await renderInfoTab({ now: `${date}T12:00Z`, tables: { closures } });

    expect(screen.getByText(`Closed for works. ${expectedPeriod}`)).toBeOnTheScreen();
  });

  test('shows the data version with its dates', async () => {
    await renderInfoTab({ tables: {} });

    expect(screen.getByText('Version 2027.01.01')).toBeOnTheScreen();
    expect(screen.getByText('Valid from 1 January 2027 to 31 December 2027')).toBeOnTheScreen();
  });

  test('shows the outdated notice only after the last valid day', async () => {
    const { services, resumeApp } = await renderInfoTab({ now: '2027-12-31T12:00Z', tables: {} });
    expect(screen.queryByText('This data may be out of date')).toBeNull();

    services.clock.setNow('2028-01-01T12:00Z');
    await resumeApp();

    expect(screen.getByText('This data may be out of date')).toBeOnTheScreen();
  });
});

describe('fares', () => {
  test('separates tickets from passes', async () => {
    await renderInfoTab();
    await pressButton(/Fares/);
    expect(screen.getByRole('heading', { name: 'Single tickets' })).toBeOnTheScreen();
    expect(screen.queryByText('€10.30')).toBeNull();

    await pressControl('radio', 'Passes');

    expect(screen.queryByRole('heading', { name: 'Single tickets' })).toBeNull();
    expect(screen.getByText('€10.30')).toBeOnTheScreen();
  });

  test('shows prices and their date in the Spanish format', async () => {
    await renderInfoTab({ languageTag: 'es-ES', tables: {} });

    await pressButton(/Tarifas/);

    expect(screen.getByText('1,50 €')).toBeOnTheScreen();
    expect(screen.getByText('Precios a 1 de enero de 2027')).toBeOnTheScreen();
  });
});

describe('intervals', () => {
  async function openIntervals(now?) {
    await renderInfoTab({ now });
    await pressButton(/Intervals/);
  }

  test('marks the current band on the current day type only', async () => {
    await openIntervals();
    expect(screen.getByLabelText(/^Now: /)).toHaveAccessibleName(
      'Now: 07:30 to 09:30, every 3.5 min',
    );

    await pressControl('radio', 'Sat');

    expect(screen.queryByLabelText(/^Now: /)).toBeNull();
  });

  test('opens on Saturday at 00:30 on a Sunday', async () => {
    await openIntervals('2027-01-17T00:30+01:00');

    expect(screen.getByRole('radio', { name: 'Sat' })).toBeChecked();
  });

  test('shows the sections of a line apart', async () => {
    await openIntervals();

    await pressControl('radio', 'Line 10');

    expect(screen.getAllByLabelText(/^Now: /)).toHaveLength(2);
  });
});

describe('about', () => {
  test('links the CRTM credit to its website', async () => {
    const { services } = await renderInfoTab({ tables: {} });
    await pressButton(/About/);

    await pressControl('link', /Powered by CRTM/);

    expect(services.urlOpener.openedUrls).toEqual(['https://www.crtm.es']);
  });

  test('shows the address of a link that does not open', async () => {
    await renderInfoTab({ urlOpener: createFakeUrlOpener({ canOpen: () => false }), tables: {} });
    await pressButton(/About/);

    await pressControl('link', /Powered by CRTM/);

    expect(screen.getByText('Could not open https://www.crtm.es')).toBeOnTheScreen();
  });
});
