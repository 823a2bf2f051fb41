import { openURL } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { Alert, AppState, Platform, Share } from 'react-native';

import { AndroidDateTimePicker } from '@/platform/AndroidDateTimePicker';
import { createDeviceServices } from '@/platform/createDeviceServices';
import { IosDateTimePicker } from '@/platform/IosDateTimePicker';

const services = createDeviceServices();

test('the picker matches the platform', () => {
  expect(services.DateTimePicker).toBe(
    { android: AndroidDateTimePicker, ios: IosDateTimePicker }[Platform.OS],
  );
});

test('opening a URL that no app handles rejects', async () => {
  openURL.mockImplementation((url) => Promise.reject(new Error(`Could not open ${url}`)));

  await expect(services.urlOpener.openUrl('geo:1,2')).rejects.toThrow('Could not open geo:1,2');
});

test('the time zone is read again after it changes', () => {
  getCalendars.mockReturnValue([{ timeZone: 'America/New_York' }]);
  services.clock.getTimeZone();

  getCalendars.mockReturnValue([{ timeZone: 'Europe/Madrid' }]);

  expect(services.clock.getTimeZone()).toBe('Europe/Madrid');
});

test('a custom time zone id is reported as no time zone', () => {
  getCalendars.mockReturnValue([{ timeZone: 'GMT+01:00' }]);

  expect(services.clock.getTimeZone()).toBeNull();
});

test('the language tags keep their order of preference', () => {
  getLocales.mockReturnValue([{ languageTag: 'eu-ES' }, { languageTag: 'es-ES' }]);

  expect(services.getLanguageTags()).toEqual(['eu-ES', 'es-ES']);
});

test('text is shared as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await services.shareText('Sol → Tribunal');

  expect(share).toHaveBeenCalledWith({ message: 'Sol → Tribunal' });
});

describe('subscribeToResume', () => {
  test.each([
    ['active', 1],
    ['inactive', 0],
    ['background', 0],
  ])('the state "%s" calls the listener %d times', (state, expectedCallCount) => {
    const listener = jest.fn();
    services.subscribeToResume(listener);
    const [, emitChange] = AppState.addEventListener.mock.lastCall;

    emitChange(state);

    expect(listener).toHaveBeenCalledTimes(expectedCallCount);
  });

  test('unsubscribing removes the listener', () => {
    const remove = jest.fn();
    AppState.addEventListener.mockReturnValueOnce({ remove });
    const unsubscribe = services.subscribeToResume(() => {});

    unsubscribe();

    expect(remove).toHaveBeenCalled();
  });
});

describe('requestConfirmation', () => {
  const request = {
    title: 'Clear?',
    message: 'Final.',
    confirmLabel: 'Clear',
    cancelLabel: 'Keep',
  };
  const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});

  test.each([
    ['Clear', true],
    ['Keep', false],
  ])('pressing "%s" resolves to %s', async (label, expectedAnswer) => {
    const answer = services.requestConfirmation(request);
    const [, , buttons] = alert.mock.lastCall;

    buttons.find((button) => button.text === label).onPress();

    expect(await answer).toBe(expectedAnswer);
  });

  test('dismissing the dialog resolves to false', async () => {
    const answer = services.requestConfirmation(request);
    const [, , , options] = alert.mock.lastCall;

    options.onDismiss();

    expect(await answer).toBe(false);
  });
});
