import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '@/i18n/createI18n';
import { AndroidDateTimePicker } from '@/platform/AndroidDateTimePicker';
import { IosDateTimePicker } from '@/platform/IosDateTimePicker';

const initialValue = new Date('2027-01-12T08:00+01:00');
const selectedDate = new Date('2027-01-15T08:00+01:00');
const selectedDateTime = new Date('2027-01-15T23:30+01:00');
const props = {
  initialValue,
  timeZone: 'Europe/Madrid',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

describe('AndroidDateTimePicker', () => {
  const getDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];
  const selectValue = (value) => act(() => getDialog().onValueChange({}, value));

  beforeEach(() => {
    render(<AndroidDateTimePicker {...props} />);
  });

  test('the time dialog continues from the date dialog, in the given time zone', () => {
    selectValue(selectedDate);

    expect(DateTimePickerAndroid.open.mock.calls).toMatchObject([
      [{ mode: 'date', value: initialValue, timeZoneName: 'Europe/Madrid' }],
      [{ mode: 'time', value: selectedDate, timeZoneName: 'Europe/Madrid', is24Hour: true }],
    ]);
  });

  test('only the result of the time dialog is confirmed', () => {
    selectValue(selectedDate);
    selectValue(selectedDateTime);

    expect(props.onConfirm.mock.calls).toEqual([[selectedDateTime]]);
  });

  test.each(['onDismiss', 'onError'])('%s cancels', (callbackName) => {
    getDialog()[callbackName]();

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  test('new callbacks do not reopen the dialog', () => {
    screen.rerender(<AndroidDateTimePicker {...props} onConfirm={() => {}} onCancel={() => {}} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('unmounting closes the visible dialog', () => {
    selectValue(selectedDate);

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenLastCalledWith('time');
  });
});

describe('IosDateTimePicker', () => {
  beforeEach(() => {
    render(
      <I18nextProvider i18n={createI18n('en')}>
        <IosDateTimePicker {...props} />
      </I18nextProvider>,
    );
  });

  test('the wheels edit the given time zone in a 24-hour locale', () => {
    expect(screen.getByTestId('picker-wheels').props).toMatchObject({
      value: initialValue,
      timeZoneName: 'Europe/Madrid',
      locale: 'en-GB',
    });
  });

  test('Done confirms only the last selection', () => {
    fireEvent(screen.getByTestId('picker-wheels'), 'valueChange', {}, selectedDate);
    fireEvent(screen.getByTestId('picker-wheels'), 'valueChange', {}, selectedDateTime);

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(props.onConfirm.mock.calls).toEqual([[selectedDateTime]]);
  });

  test.each([
    ['Cancel', () => screen.getByRole('button', { name: 'Cancel' })],
    ['the backdrop', () => screen.getByTestId('picker-backdrop')],
  ])('pressing %s cancels', (_name, getControl) => {
    fireEvent.press(getControl());

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });
});
