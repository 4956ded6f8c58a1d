import { fireEvent, screen } from '@testing-library/react-native';
import { IosDateTimePicker } from '../../src/adapters/IosDateTimePicker';
import { advanceTime, pressControl } from '../support/renderApp';
import { renderWithProviders } from '../support/renderWithProviders';

const INITIAL_DATE = new Date('2027-03-10T15:00:00Z');
const CHOSEN_DATE = new Date('2027-03-11T23:30:00Z');

async function renderPicker() {
  const handlers = { onConfirm: jest.fn(), onDismiss: jest.fn() };
  renderWithProviders(<IosDateTimePicker mode="datetime" value={INITIAL_DATE} {...handlers} />);
  await advanceTime();
  return handlers;
}

const getNativePicker = () => screen.UNSAFE_getByProps({ displayIOS: 'spinner' });

function emitNativeChange(date: Date) {
  fireEvent(getNativePicker(), 'change', { nativeEvent: { timestamp: date.getTime() } });
}

it('passes the mode, locale and timestamp to the native view', async () => {
  await renderPicker();

  expect(getNativePicker().props).toMatchObject({
    mode: 'datetime',
    locale: 'en-US',
    date: INITIAL_DATE.getTime(),
  });
});

it('confirms the initial value without a native change', async () => {
  const { onConfirm } = await renderPicker();

  await pressControl('Done');

  expect(onConfirm.mock.calls).toEqual([[INITIAL_DATE]]);
});

it('confirms a native change once', async () => {
  const { onConfirm } = await renderPicker();
  emitNativeChange(CHOSEN_DATE);

  await pressControl('Done');

  expect(onConfirm.mock.calls).toEqual([[CHOSEN_DATE]]);
});

it('discards a native change on Cancel', async () => {
  const { onConfirm, onDismiss } = await renderPicker();
  emitNativeChange(CHOSEN_DATE);

  await pressControl('Cancel');

  expect(onDismiss).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
