import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { deviceLocation } from '@/platform/deviceLocation';

beforeEach(() => {
  jest.clearAllMocks();
  getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 40.4, longitude: -3.7, accuracy: 12 },
  });
});

test('the permission is read without a prompt', async () => {
  getForegroundPermissionsAsync.mockResolvedValue({ status: 'undetermined' });

  expect(await deviceLocation.getPermission()).toBe('undetermined');
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test.each(['granted', 'denied'])('the prompt answer "%s" is returned', async (status) => {
  requestForegroundPermissionsAsync.mockResolvedValue({ status });

  expect(await deviceLocation.requestPermission()).toBe(status);
});

test('a fix has its coordinates and accuracy', async () => {
  expect(await deviceLocation.getPosition()).toEqual({ lat: 40.4, lon: -3.7, accuracyMetres: 12 });
});

test('a fix does not depend on network positioning', async () => {
  await deviceLocation.getPosition();

  expect(getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Accuracy.High,
    mayShowUserSettingsDialog: false,
  });
});
