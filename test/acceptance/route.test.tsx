import { screen } from '@testing-library/react-native';

import { createTimedDatabase } from '../support/createTimedDatabase';
import { renderApp } from '../support/renderApp';
import { getTimelineStationNames, planRoute, setDeparture } from '../support/routeActions';

test('Route with a transfer', async () => {
  await renderApp();

  await planRoute('Tribunal', 'Retiro');

  const summary = screen.getByTestId('route-summary');
  expect(summary).toHaveTextContent(/^\d+ min/);
  expect(summary).toHaveTextContent(/Arrive 08:\d\d/);
  expect(summary).toHaveTextContent(/1 transfer/);
  expect(screen.getByText('Towards Las Rosas')).toBeOnTheScreen();
  expect(getTimelineStationNames()).toEqual([
    ...['Tribunal', 'Gran Vía', 'Sol'],
    ...['Sol', 'Sevilla', 'Banco de España', 'Retiro'],
  ]);
});

test('Arrival time', async () => {
  const databaseBytes = await createTimedDatabase(23 * 60 + 20);
  await renderApp({ databaseBytes, now: '2027-01-11T19:30+01:00' });
  await planRoute('Las Suertes', 'Valdecarros');

  await setDeparture('2027-01-12T08:00+01:00');

  expect(screen.getByText('Arrive 08:24')).toBeOnTheScreen();
});

test('Outside hours', async () => {
  await renderApp();
  await planRoute('Sol', 'Tribunal');

  await setDeparture('2027-01-13T03:00+01:00');

  expect(screen.getByRole('alert')).toHaveTextContent(/closed.*It opens at 06:00/);
  expect(screen.getByTestId('route-summary')).toBeOnTheScreen();
});

test('Same station', async () => {
  await renderApp();

  await planRoute('Sol', 'Sol');

  expect(screen.getByText('Choose two different stations')).toBeOnTheScreen();
  expect(screen.queryByTestId('route-summary')).toBeNull();
});
