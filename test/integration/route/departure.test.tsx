import { fireEventAsync, screen } from '@testing-library/react-native';

import { createTimedDatabase } from '../../support/createTimedDatabase';
import { renderApp } from '../../support/renderApp';
import { planRoute, setDeparture } from '../../support/routeActions';
import { pressButton } from '../../support/userActions';

const CLOSED_TITLE = 'The metro is closed at this time';

test('a departure of "now" is read again when the app resumes', async () => {
  const { services, resumeApp } = await renderApp();
  await planRoute('Sol', 'Tribunal');

  services.clock.setNow('2027-01-13T03:00+01:00');
  await resumeApp();

  expect(screen.getByText('It opens at 06:00.')).toBeOnTheScreen();
});

test('an edited departure stays when the app resumes', async () => {
  const { services, resumeApp } = await renderApp();
  await planRoute('Sol', 'Tribunal');
  await setDeparture('2027-01-13T10:00+01:00');

  services.clock.setNow('2027-01-13T03:00+01:00');
  await resumeApp();

  expect(screen.getByText(/^Arrive 10:/)).toBeOnTheScreen();
});

test('an edited departure can be reset to now', async () => {
  await renderApp();
  await planRoute('Sol', 'Tribunal');
  await setDeparture('2027-01-13T10:00+01:00');

  await pressButton('Reset departure to now');

  expect(screen.getByText(/^Arrive 08:/)).toBeOnTheScreen();
});

test('cancelling the picker keeps the departure at now', async () => {
  await renderApp();
  await planRoute('Sol', 'Tribunal');
  await pressButton(/^Departure:/);

  await fireEventAsync(screen.getByTestId('date-time-picker'), 'cancel');

  expect(screen.queryByTestId('date-time-picker')).toBeNull();
  expect(screen.getByText('Leave now')).toBeOnTheScreen();
});

test('a trip across the spring clock change keeps its duration', async () => {
  const databaseBytes = await createTimedDatabase(40 * 60);
  await renderApp({ databaseBytes, now: '2027-03-28T01:25+01:00' });

  await planRoute('Las Suertes', 'Valdecarros');

  expect(screen.getByTestId('route-summary')).toHaveTextContent(/^40 minArrive 03:05/);
});

test('a phone in another time zone gets Madrid service with both clocks labelled', async () => {
  await renderApp({ timeZone: 'America/New_York', now: '2027-01-12T02:00-05:00' });

  await planRoute('Sol', 'Tribunal');

  expect(screen.getByText(/^08:(\d\d) in Madrid · 02:\1 on your phone$/)).toBeOnTheScreen();
  expect(screen.queryByText(CLOSED_TITLE)).toBeNull();
});

test('a daytime trip on the open network shows no notice', async () => {
  await renderApp();

  await planRoute('Sol', 'Tribunal');

  expect(screen.queryAllByRole('alert')).toEqual([]);
});

test('a late trip warns about the line at risk and gives the latest departure', async () => {
  await renderApp({ now: '2027-01-13T01:15+01:00' });

  await planRoute('Sol', 'Aeropuerto T4');

  expect(screen.getByText(/^You may miss the last train on lines? .*8$/)).toBeOnTheScreen();
  expect(screen.getByText(/^The latest departure for this trip was 0[01]:\d\d/)).toBeOnTheScreen();
});

test('a late trip that makes its last train has no warning', async () => {
  await renderApp({ now: '2027-01-13T01:15+01:00' });

  await planRoute('Sol', 'Valdecarros');

  expect(screen.getByRole('alert')).toHaveTextContent('Latest departure for this trip: 01:30.');
});

test('after the early closing on Christmas Eve, the banner gives the late opening', async () => {
  await renderApp({ now: '2027-12-24T23:00+01:00' });

  await planRoute('Sol', 'Tribunal');

  expect(screen.getByText(/^It opens on Sat,? 25 Dec at 08:00/)).toBeOnTheScreen();
});

test.each([
  [
    'names its route when that is not the one shown',
    '22:30',
    'Oporto',
    'Legazpi',
    /another route, on lines 5, 3/,
  ],
  [
    'names the closure that limits it',
    '22:30',
    'Moncloa',
    'Usera',
    /22:\d\d\. Line 6 closes at 23:00/,
  ],
  [
    'says when it relies on a reopening',
    '22:45',
    'Moncloa',
    'Usera',
    /assumes that the works have ended/,
  ],
])('the latest departure %s', async (_name, time, origin, destination, expectedText) => {
  await renderApp({ now: `2027-01-12T${time}+01:00` });

  await planRoute(origin, destination);

  expect(screen.getByText(/^Latest departure/)).toHaveTextContent(expectedText);
});

test('clearing the route resets an edited departure', async () => {
  await renderApp();
  await planRoute('Sol', 'Tribunal');
  await setDeparture('2027-01-11T23:30+01:00');

  await pressButton('Clear route');

  expect(screen.getByRole('button', { name: 'Departure: Leave now' })).toBeOnTheScreen();
});
