import { acquirePosition } from '@/services/nearby/acquirePosition';

import { createFakeLocationProvider } from '../../fakes/fakeLocationProvider';

const POSITION = { lat: 40.42, lon: -3.7, accuracyMetres: 15 };

function resolveAfter(delayMs, value) {
  return () => new Promise((resolve) => setTimeout(resolve, delayMs, value));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('returns the fix without a prompt when the permission is already granted', async () => {
  const location = createFakeLocationProvider({ position: POSITION });

  expect(await acquirePosition(location)).toEqual({ status: 'located', position: POSITION });
  expect(location.requestPermission).not.toHaveBeenCalled();
});

test('reports a denial without reading the position', async () => {
  const location = createFakeLocationProvider({ permission: 'denied' });

  expect(await acquirePosition(location)).toEqual({ status: 'denied' });
  expect(location.getPosition).not.toHaveBeenCalled();
});

test('does not prompt when canPrompt is false', async () => {
  const location = createFakeLocationProvider({ permission: 'undetermined' });

  expect(await acquirePosition(location, { canPrompt: false })).toEqual({ status: 'denied' });
  expect(location.requestPermission).not.toHaveBeenCalled();
});

test('reports disabled location services even when the permission reads as denied', async () => {
  const location = createFakeLocationProvider({ servicesEnabled: false, permission: 'denied' });

  expect(await acquirePosition(location)).toEqual({ status: 'disabled' });
});

test.each([
  [9_999, 'located'],
  [10_001, 'unavailable'],
])('a fix after %i ms gives the status %s', async (delayMs, expectedStatus) => {
  const location = createFakeLocationProvider();
  location.getPosition.mockImplementation(resolveAfter(delayMs, POSITION));

  const result = acquirePosition(location);
  await jest.runAllTimersAsync();

  expect((await result).status).toBe(expectedStatus);
});

test('starts the timeout after the permission answer', async () => {
  const location = createFakeLocationProvider({ permission: 'undetermined' });
  location.requestPermission.mockImplementation(resolveAfter(30_000, 'granted'));
  location.getPosition.mockImplementation(resolveAfter(9_000, POSITION));

  const result = acquirePosition(location);
  await jest.runAllTimersAsync();

  expect((await result).status).toBe('located');
});

test('clears the timeout once the fix arrives', async () => {
  await acquirePosition(createFakeLocationProvider());

  expect(jest.getTimerCount()).toBe(0);
});

test.each(['getPermission', 'hasServicesEnabled', 'getPosition'])(
  'resolves to unavailable when %s rejects',
  async (methodName) => {
    const location = createFakeLocationProvider();
    location[methodName].mockRejectedValue(new Error('Provider error'));

    expect(await acquirePosition(location)).toEqual({ status: 'unavailable' });
  },
);
