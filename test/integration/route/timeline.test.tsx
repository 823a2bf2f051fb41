import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderApp } from '../../support/renderApp';
import { getTimelineStationNames, planRoute } from '../../support/routeActions';
import { pressButton } from '../../support/userActions';

test.each([
  ['Sol', 'Tribunal', 'Towards Pinar de Chamartín', 'Towards Valdecarros'],
  ['Lucero', 'Carpetana', 'Platform 1 · next stop Laguna', 'Platform 2 · next stop Laguna'],
])('swapping %s and %s reverses the direction', async (origin, destination, outbound, inbound) => {
  await renderApp();
  await planRoute(origin, destination);
  expect(screen.getByText(outbound)).toBeOnTheScreen();

  await pressButton('Swap origin and destination');

  expect(screen.getByText(inbound)).toBeOnTheScreen();
});

test('a change of train within a line is shown as a transfer', async () => {
  await renderApp();

  await planRoute('Fuencarral', 'Montecarmelo');

  expect(screen.getByText(/^1 transfer/)).toBeOnTheScreen();
  expect(screen.getByText('Change trains · walk 1 min')).toBeOnTheScreen();
});

test('a route through a corridor alone shows both stations and no train', async () => {
  await renderApp();

  await planRoute('Embajadores', 'Acacias');

  expect(screen.getByText('Walk only')).toBeOnTheScreen();
  expect(getTimelineStationNames()).toEqual(['Embajadores', 'Acacias']);
});

test('the stops of a long leg are listed on request', async () => {
  await renderApp();
  await planRoute('Sol', 'Valdecarros');
  expect(getTimelineStationNames()).toEqual(['Sol', 'Valdecarros']);

  await pressButton(/^18 stops/);

  expect(getTimelineStationNames()).toHaveLength(19);
});

test('a screen reader hears one announcement per leg', async () => {
  await renderApp();

  await planRoute('Tribunal', 'Retiro');

  const [firstLeg, secondLeg, ...otherLegs] = screen.getAllByLabelText(/take line/);
  expect(firstLeg).toHaveAccessibleName(
    /At Tribunal, take line 1. Towards Valdecarros. Get off at Sol/,
  );
  expect(secondLeg).toHaveAccessibleName(
    /At Sol, take line 2. Towards Las Rosas. Get off at Retiro/,
  );
  expect(otherLegs).toEqual([]);
});

test('sharing passes the endpoints, the arrival and every step as text', async () => {
  const { services } = await renderApp();
  await planRoute('Tribunal', 'Retiro');

  await pressButton('Share route');

  expect(services.shareText.mock.calls[0][0].split('\n')).toEqual([
    'Tribunal → Retiro',
    expect.stringMatching(/^Tue,? 12 Jan · \d+ min · 1 transfer · Arrive 08:\d\d$/),
    '',
    expect.stringContaining('At Tribunal, take line 1'),
    expect.stringContaining('Change lines'),
    expect.stringContaining('At Sol, take line 2'),
  ]);
});

test.each([
  ['2027-01-13T01:15+01:00', 'Aeropuerto T4', 'You may miss the last train'],
  ['2027-01-13T03:00+01:00', 'Tribunal', 'The metro is closed at this time'],
  ['2027-01-12T08:00+01:00', 'Santiago Bernabéu', 'Only if the works have ended'],
])('a route shared at %s to %s warns "%s"', async (now, destination, expectedWarning) => {
  const { services } = await renderApp({ now });
  await planRoute('Sol', destination);

  await pressButton('Share route');

  expect(services.shareText).toHaveBeenCalledWith(expect.stringContaining(expectedWarning));
});

test('a new route is announced to screen readers', async () => {
  await renderApp();

  await planRoute('Embajadores', 'Acacias');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^\d+ min, Walk only$/),
  );
});

test('an airport trip itemises the supplement and mentions the card', async () => {
  await renderApp();

  await planRoute('Aeropuerto T4', 'Sol');

  expect(screen.getAllByText(/^€/).map((text) => text.props.children)).toEqual([
    '€1.50',
    '€3.00',
    '€4.50',
  ]);
  expect(screen.getByText(/reusable card.*€2\.50/)).toBeOnTheScreen();
});

test('the route is described in Spanish on a Spanish phone', async () => {
  await renderApp({ languageTag: 'es-ES' });

  await planRoute('Sol', 'Tribunal');

  expect(screen.getByText('Dirección Pinar de Chamartín')).toBeOnTheScreen();
});
