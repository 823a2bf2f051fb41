import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Navigation and list libraries set state from timers, which must not fire outside `act`.
jest.useFakeTimers();

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 2400 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 56 }),
  };
});

// Only src/platform/ imports the following libraries.
jest.mock('expo-sqlite', () => ({ deserializeDatabaseAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ openURL: jest.fn(), openSettings: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));
jest.mock('expo-location');
jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
