import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ThemeProvider } from 'react-native-paper';
import { Button } from '../../src/components/buttons/Button';
import { TapGuardScope } from '../../src/context/TapGuardContext';
import { LIGHT_THEME } from '../../src/theme/themes';
import { advanceTime, pressControl, renderScreen, waitForTapGuard } from '../support/renderApp';

const onPress = jest.fn();
const getButton = (name?: string) => screen.getByRole('button', { name });

function buildButton({ label = 'Next', layoutKey = 'row 1' } = {}) {
  return (
    <ThemeProvider theme={LIGHT_THEME}>
      <TapGuardScope layoutKey={layoutKey}>
        <Button label={label} onPress={onPress} />
      </TapGuardScope>
    </ThemeProvider>
  );
}

beforeEach(() => onPress.mockClear());

it.each([
  [499, 0],
  [500, 1],
])('counts a press %i ms after the button appeared %i times', async (delay, expectedCount) => {
  render(buildButton());
  await advanceTime(delay);

  fireEvent.press(getButton());

  expect(onPress).toHaveBeenCalledTimes(expectedCount);
});

it('keeps its appearance when the guard ends', async () => {
  render(buildButton());
  const guardedStyle = screen.getByText('Next').props.style;

  await waitForTapGuard();

  expect(screen.getByText('Next').props.style).toEqual(guardedStyle);
});

describe('an enabled button', () => {
  beforeEach(async () => {
    render(buildButton());
    await waitForTapGuard();
  });

  it('is disabled by a press', () => {
    fireEvent.press(getButton());

    expect(getButton()).toBeDisabled();
  });

  it('is disabled by a new label', () => {
    screen.rerender(buildButton({ label: 'Publish' }));

    expect(getButton()).toBeDisabled();
  });

  it('is disabled by a move within its parent', () => {
    fireEvent(getButton(), 'layout', { nativeEvent: { layout: { x: 0, y: 80 } } });

    expect(getButton()).toBeDisabled();
  });

  it('is disabled by a move of its scope', () => {
    screen.rerender(buildButton({ layoutKey: 'row 0' }));

    expect(getButton()).toBeDisabled();
  });
});

it('guards a button that a closing sheet uncovers', async () => {
  await renderScreen('Tabs', { screen: 'Settings' });
  await pressControl('Sign out');

  await pressControl('Not now');

  expect(getButton('Sign out')).toBeDisabled();
});

it('guards a button that a closing screen uncovers', async () => {
  const { navigation } = await renderScreen('Tabs', { screen: 'Settings' });
  act(() => navigation.navigate('Outbox'));

  await pressControl('Back');

  expect(getButton('Sign out')).toBeDisabled();
});
