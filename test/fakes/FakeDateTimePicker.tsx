import { View } from 'react-native';

/** Exposes the picker's props: a test fires `confirm` or `cancel` on `date-time-picker`. */
export function FakeDateTimePicker(props) {
  return <View testID="date-time-picker" {...props} />;
}
