import { screen } from '@testing-library/react-native';

import { renderApp } from '../../support/renderApp';
import { getTimelineStationNames, planRoute } from '../../support/routeActions';
import { openTab, pressButton, pressControl } from '../../support/userActions';

describe('step-free option', () => {
  test('replaces a transfer at stairs', async () => {
    await renderApp();
    await planRoute('Lavapiés', 'Pirámides');
    expect(screen.getByLabelText(/At Acacias, take line 5/)).toBeOnTheScreen();

    await pressControl('checkbox', 'Step-free');

    expect(screen.queryByLabelText(/At Acacias/)).toBeNull();
    expect(screen.getByLabelText(/Get off at Pirámides/)).toBeOnTheScreen();
  });

  test('lists the entrances at both endpoints', async () => {
    await renderApp();
    await planRoute('Lavapiés', 'Sol');

    await pressControl('checkbox', 'Step-free');

    expect(screen.getByText('Way in at Lavapiés')).toBeOnTheScreen();
    expect(screen.getByText('Way out at Sol')).toBeOnTheScreen();
  });

  test('offers a replacement for an endpoint that is not step-free', async () => {
    await renderApp();
    await planRoute('Acacias', 'Sol');
    await pressControl('checkbox', 'Step-free');
    expect(screen.getByText('Acacias is not step-free')).toBeOnTheScreen();

    await pressButton('Start from Embajadores');

    expect(getTimelineStationNames()).toEqual(['Embajadores', 'Lavapiés', 'Sol']);
  });

  test('says when the lifts at an endpoint are unconfirmed', async () => {
    await renderApp();
    await planRoute('Avenida de América', 'Sol');

    await pressControl('checkbox', 'Step-free');

    expect(screen.getByText(/^Not every lift at Avenida de América/)).toBeOnTheScreen();
  });

  test('survives a restart', async () => {
    const { services } = await renderApp();
    await openTab('Route');
    await pressControl('checkbox', 'Step-free');

    screen.unmount();
    await renderApp({ storage: services.storage });
    await openTab('Route');

    expect(screen.getByRole('checkbox', { name: 'Step-free' })).toBeChecked();
  });
});

test('selecting the alternative with the fewest transfers shows its timeline', async () => {
  await renderApp();
  await planRoute('Argüelles', 'Hortaleza');

  await pressControl('radio', /^Fewest transfers/);

  expect(
    screen.getByLabelText(/At Argüelles, take line 4.*Get off at Hortaleza/),
  ).toBeOnTheScreen();
});

describe('excluded lines', () => {
  test('an excluded line is not used', async () => {
    await renderApp();
    await planRoute('Sol', 'Tribunal');

    await pressButton('Avoid line 1');

    expect(screen.queryByLabelText(/take line 1\./)).toBeNull();
    expect(screen.getByLabelText(/take line 10\..*Get off at Tribunal/)).toBeOnTheScreen();
  });

  test('excluding the only line gives "No route found"', async () => {
    await renderApp();
    await planRoute('Sol', 'Valdecarros');

    await pressButton('Avoid line 1');

    expect(screen.getByText('No route found')).toBeOnTheScreen();
  });

  test('another trip may use the line again', async () => {
    await renderApp();
    await planRoute('Sol', 'Tribunal');
    await pressButton('Avoid line 1');

    await planRoute('Atocha', 'Valdecarros');

    expect(screen.getByText('Towards Valdecarros')).toBeOnTheScreen();
  });

  test('pressing the chip allows the line again', async () => {
    await renderApp();
    await planRoute('Sol', 'Valdecarros');
    await pressButton('Avoid line 1');

    await pressButton(/^Without line 1\./);

    expect(screen.getByText('Towards Valdecarros')).toBeOnTheScreen();
  });
});

describe('closures', () => {
  test('a trip that needs unconfirmed works to have ended names the replacement bus', async () => {
    await renderApp();

    await planRoute('Tribunal', 'Santiago Bernabéu');

    expect(screen.getByText('Only if the works have ended')).toBeOnTheScreen();
    expect(screen.getByText(/S10/)).toBeOnTheScreen();
  });

  test('every alternative through unconfirmed works says so', async () => {
    await renderApp({ now: '2027-01-12T23:30+01:00' });

    await planRoute("O'Donnell", 'Lavapiés');

    expect(screen.getByRole('radio', { name: /^Fewest transfers, If reopened/ })).toBeOnTheScreen();
  });

  test('a closed station is not reported as a lack of step-free access', async () => {
    await renderApp({ now: '2027-12-31T19:00+01:00' });
    await planRoute('Tribunal', 'Sol');

    await pressControl('checkbox', 'Step-free');

    expect(screen.getByText('Try another station or departure time.')).toBeOnTheScreen();
  });

  test('"No route found" names the closure that causes it', async () => {
    await renderApp({ now: '2027-12-31T19:00+01:00' });

    await planRoute('Tribunal', 'Sol');

    expect(screen.getByText('No route found')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(/Sol/);
  });
});
