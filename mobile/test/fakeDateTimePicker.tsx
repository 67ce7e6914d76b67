import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

function FakePicker(props) {
  return <View testID="date-time-picker" {...props} />;
}

export function createFakeDateTimePicker() {
  return { presentation: 'dialog', Picker: FakePicker };
}

/** Answers the open picker with a date such as "2027-03-01". */
export function pickDate(date) {
  fireEvent(screen.getByTestId('date-time-picker'), 'change', new Date(`${date}T12:00`));
}

/** Answers the open picker with a time such as "09:30". The app ignores the date. */
export function pickTime(time) {
  fireEvent(screen.getByTestId('date-time-picker'), 'change', new Date(`2024-01-15T${time}`));
}
