import { render } from '@testing-library/react-native';
import { AndroidDateTimePicker } from '../../src/adapters/AndroidDateTimePicker';
import type { DateTimePickerProps } from '../../src/adapters/types';
import { nativeModules } from '../support/nativeModules';

const DATE = new Date('2027-03-10T15:00:00Z');
const DATE_AND_TIME = new Date('2027-03-10T23:30:00Z');
const { RNCDatePicker, RNCTimePicker } = nativeModules;

async function runDialogs(mode: DateTimePickerProps['mode']) {
  const handlers = { onConfirm: jest.fn(), onDismiss: jest.fn() };
  render(<AndroidDateTimePicker mode={mode} value={new Date()} {...handlers} />);
  await jest.advanceTimersByTimeAsync(0);
  return handlers;
}

beforeEach(() => {
  RNCDatePicker.open.mockResolvedValue({ action: 'dateSetAction', timestamp: DATE.getTime() });
  RNCTimePicker.open.mockResolvedValue({
    action: 'timeSetAction',
    timestamp: DATE_AND_TIME.getTime(),
  });
});

it('confirms a date after one dialog', async () => {
  const { onConfirm } = await runDialogs('date');

  expect(onConfirm).toHaveBeenCalledWith(DATE);
});

it('opens the time dialog on the chosen date', async () => {
  await runDialogs('datetime');

  expect(RNCTimePicker.open.mock.lastCall[0].value).toBe(DATE.getTime());
});

it('confirms a date and time after both dialogs', async () => {
  const { onConfirm } = await runDialogs('datetime');

  expect(onConfirm.mock.calls).toEqual([[DATE_AND_TIME]]);
});

it('dismisses when the time dialog is cancelled', async () => {
  RNCTimePicker.open.mockResolvedValue({ action: 'dismissedAction' });

  const { onDismiss } = await runDialogs('datetime');

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

it('dismisses when the dialog fails to open', async () => {
  RNCDatePicker.open.mockRejectedValue(new Error('No activity'));

  const { onDismiss } = await runDialogs('date');

  expect(onDismiss).toHaveBeenCalledTimes(1);
});
