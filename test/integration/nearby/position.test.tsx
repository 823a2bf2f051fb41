import { act, screen } from '@testing-library/react-native';

import { createFakeLocationProvider } from '../../fakes/fakeLocationProvider';
import { deferNextFix } from '../../support/deferNextFix';
import { BILBAO, getNearbyNames, renderNearbyTab } from '../../support/nearbyList';
import { openTab, pressButton } from '../../support/userActions';

const FIVE_MINUTES_LATER = '2027-01-12T08:05+01:00';

function pullToRefresh() {
  return act(async () => {
    void screen.getByTestId('nearby-list').props.refreshControl.props.onRefresh();
  });
}

test('shows a loading state until the fix arrives', async () => {
  const location = createFakeLocationProvider();
  const deliverFix = deferNextFix(location);
  await renderNearbyTab({ location });
  expect(screen.getByText('Finding your location…')).toBeOnTheScreen();

  await deliverFix(BILBAO);

  expect(getNearbyNames()[0]).toBe('Bilbao');
});

test('offers a retry when location services are off', async () => {
  const location = createFakeLocationProvider({ servicesEnabled: false });
  await renderNearbyTab({ location });
  expect(screen.getByText('Location is turned off')).toBeOnTheScreen();

  location.hasServicesEnabled.mockResolvedValue(true);
  await pressButton('Try again');

  expect(getNearbyNames()[0]).toBe('Sol');
});

test('keeps a recent failure, without a new request, when the app resumes', async () => {
  const location = createFakeLocationProvider();
  location.getPosition.mockRejectedValue(new Error('Provider error'));
  const { resumeApp } = await renderNearbyTab({ location });

  await resumeApp();

  expect(screen.getByText('Could not find your location')).toBeOnTheScreen();
  expect(location.getPosition).toHaveBeenCalledTimes(1);
});

test('does not prompt again when the app resumes after a denial', async () => {
  const location = createFakeLocationProvider({ permission: 'denied' });
  const { resumeApp } = await renderNearbyTab({ location });

  await resumeApp();

  expect(location.requestPermission).toHaveBeenCalledTimes(1);
});

test('does not start a second request when the app resumes during the first', async () => {
  const location = createFakeLocationProvider();
  const deliverFix = deferNextFix(location);
  const { resumeApp } = await renderNearbyTab({ location });

  await resumeApp();
  await deliverFix(BILBAO);

  expect(location.getPosition).toHaveBeenCalledTimes(1);
});

test('lists stations when the rider returns from settings with the permission granted', async () => {
  const location = createFakeLocationProvider({ permission: 'denied' });
  const { resumeApp } = await renderNearbyTab({ location });

  location.getPermission.mockResolvedValue('granted');
  await resumeApp();

  expect(getNearbyNames()[0]).toBe('Sol');
});

test('replaces a stale fix when the app resumes', async () => {
  const { services, resumeApp } = await renderNearbyTab();

  services.location.getPosition.mockResolvedValue(BILBAO);
  services.clock.setNow(FIVE_MINUTES_LATER);
  await resumeApp();

  expect(getNearbyNames()[0]).toBe('Bilbao');
});

test('replaces a stale fix only once the tab has the focus again', async () => {
  const { services, resumeApp } = await renderNearbyTab();
  await openTab('Info');
  services.location.getPosition.mockResolvedValue(BILBAO);
  services.clock.setNow(FIVE_MINUTES_LATER);
  await resumeApp();
  expect(services.location.getPosition).toHaveBeenCalledTimes(1);

  await openTab('Nearby');

  expect(getNearbyNames()[0]).toBe('Bilbao');
});

test('refreshes the position without a drag', async () => {
  const { services } = await renderNearbyTab();

  services.location.getPosition.mockResolvedValue(BILBAO);
  await pressButton('Update my location');

  expect(getNearbyNames()[0]).toBe('Bilbao');
});

test('ignores a late fix that a newer request has superseded', async () => {
  const { services } = await renderNearbyTab();
  const deliverLateFix = deferNextFix(services.location);
  await pullToRefresh();
  services.location.getPosition.mockResolvedValue(BILBAO);
  await pullToRefresh();

  await deliverLateFix({ lat: 40.4, lon: -3.6, accuracyMetres: 15 });

  expect(getNearbyNames()[0]).toBe('Bilbao');
});
