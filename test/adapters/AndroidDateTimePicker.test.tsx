import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render } from '@testing-library/react-native';
import { AndroidDateTimePicker } from '../../src/adapters/AndroidDateTimePicker';
import type { DateTimePickerProps } from '../../src/adapters/types';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

const DATE = new Date('2027-03-10T15:00:00Z');
const DATE_AND_TIME = new Date('2027-03-10T23:30:00Z');

const getOpenDialog = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];

function renderPicker(mode: DateTimePickerProps['mode']) {
  const handlers = { onConfirm: jest.fn(), onDismiss: jest.fn() };
  render(<AndroidDateTimePicker mode={mode} value={new Date()} {...handlers} />);
  return handlers;
}

async function confirmDialog(date: Date) {
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  await act(async () => getOpenDialog()?.onValueChange?.(event, date));
}

it('confirms a date after one dialog', async () => {
  const { onConfirm } = renderPicker('date');

  await confirmDialog(DATE);

  expect(onConfirm).toHaveBeenCalledWith(DATE);
});

it('opens the time dialog on the chosen date', async () => {
  renderPicker('datetime');

  await confirmDialog(DATE);

  expect(getOpenDialog()).toMatchObject({ mode: 'time', value: DATE });
});

it('confirms a date and time after both dialogs', async () => {
  const { onConfirm } = renderPicker('datetime');

  await confirmDialog(DATE);
  await confirmDialog(DATE_AND_TIME);

  expect(onConfirm.mock.calls).toEqual([[DATE_AND_TIME]]);
});

it('dismisses when the time dialog is cancelled', async () => {
  const { onDismiss } = renderPicker('datetime');
  await confirmDialog(DATE);

  await act(async () => getOpenDialog()?.onDismiss?.());

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

it('dismisses when the dialog fails to open', async () => {
  const { onDismiss } = renderPicker('date');

  await act(async () => getOpenDialog()?.onError?.(new Error('No activity')));

  expect(onDismiss).toHaveBeenCalledTimes(1);
});
