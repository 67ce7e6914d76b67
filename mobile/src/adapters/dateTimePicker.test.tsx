import PlatformPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateDialog, TimeDialog } from '@/components/ui/PickerDialog';
import { renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { nativeDateTimePicker } from './dateTimePicker';
import { getAdapters, registerAdapters } from './registry';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const isAndroid = Platform.OS === 'android';
const handlers = { title: 'Pick', onPick: jest.fn(), onClose: jest.fn() };

function getLibraryProps() {
  return (isAndroid ? DateTimePickerAndroid.open : PlatformPicker).mock.lastCall[0];
}

async function confirmValue(value) {
  act(() => getLibraryProps().onValueChange({}, value));
  if (!isAndroid) await pressButton('Done');
}

function renderDateDialog() {
  return renderScreen(() => (
    <DateDialog {...handlers} value="2027-03-01" minDate="2027-02-26" maxDate="2027-05-26" />
  ));
}

beforeEach(() => registerAdapters({ ...getAdapters(), dateTimePicker: nativeDateTimePicker }));

it("passes whole days of the phone's zone as the limits", async () => {
  await renderDateDialog();

  expect(getLibraryProps()).toMatchObject({
    value: new Date('2027-03-01T12:00'),
    minimumDate: new Date('2027-02-26T00:00'),
    maximumDate: new Date('2027-05-26T23:59:59.999'),
  });
});

it('reports the calendar date that the user saw', async () => {
  await renderDateDialog();

  await confirmValue(new Date('2027-03-08T23:30'));

  expect(handlers.onPick.mock.calls).toEqual([['2027-03-08']]);
});

it('picks a time on the 30-minute grid', async () => {
  await renderScreen(() => <TimeDialog {...handlers} value={600} />);
  const { value, minuteInterval } = getLibraryProps();

  await confirmValue(new Date(value.getTime() + minuteInterval * 60_000));

  expect(handlers.onPick.mock.calls).toEqual([[630]]);
});

it('picks nothing when dismissed', async () => {
  await renderDateDialog();

  if (isAndroid) getLibraryProps().onDismiss();
  else await pressButton('Close');

  expect(handlers.onClose).toHaveBeenCalledTimes(1);
  expect(handlers.onPick).not.toHaveBeenCalled();
});
