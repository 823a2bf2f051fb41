import { Platform } from 'react-native';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import type { AppServices } from './appServices';
import { deviceClock, getLanguageTags } from './deviceLocale';
import { deviceLocation } from './deviceLocation';
import { deviceUrlOpener } from './deviceUrlOpener';
import { IosDateTimePicker } from './IosDateTimePicker';
import { createMmkvStorage } from './mmkvStorage';
import { openSqliteDatabase } from './sqliteDatabase';
import { subscribeToResume } from './subscribeToResume';
import { requestConfirmation, shareText } from './systemDialogs';

/** Creates the services of an Android or iOS device. */
export function createDeviceServices(): AppServices {
  return {
    storage: createMmkvStorage(),
    location: deviceLocation,
    urlOpener: deviceUrlOpener,
    clock: deviceClock,
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
    openDatabase: openSqliteDatabase,
    getLanguageTags,
    subscribeToResume,
    requestConfirmation,
    shareText,
  };
}
