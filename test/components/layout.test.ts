import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  KeyboardAwareScrollView,
  KeyboardController,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { getComposer, renderThread, serveThread } from '../screens/Discussions/renderThread';
import { advanceTime, renderScreen, waitForTapGuard } from '../support/renderApp';

it('closes one screen on a double tap on Back', async () => {
  const { navigation } = await renderScreen('Outbox');
  act(() => navigation.navigate('NotificationSettings'));
  await waitForTapGuard();
  const backButton = screen.getByRole('button', { name: 'Back' });

  act(() => {
    fireEvent.press(backButton);
    fireEvent.press(backButton);
  });
  await advanceTime();

  expect(navigation.getCurrentRoute()?.name).toBe('Outbox');
});

it('adds the footer height to the offset at which a focused field is kept', async () => {
  await renderScreen('ThreadEditor', { communityId: 'elm' });

  // The event bubbles from the button's component to the footer.
  fireEvent(screen.UNSAFE_getByProps({ label: 'Start discussion' }), 'layout', {
    nativeEvent: { layout: { height: 120 } },
  });

  const scrollView = screen.UNSAFE_getAllByType(KeyboardAwareScrollView).at(-1);
  expect(scrollView?.props.bottomOffset).toBe(168);
});

it.each([
  ['content', 'Title', 2],
  ['header', 'New discussion', 1.4],
  ['footer', 'Start discussion', 1.4],
])('lets the %s text "%s" grow by a factor of %d', async (_part, text, expectedScale) => {
  await renderScreen('ThreadEditor', { communityId: 'elm' });

  expect(screen.getByText(text)).toHaveProp('maxFontSizeMultiplier', expectedScale);
});

it('lets a field in the footer grow only as much as the footer', async () => {
  serveThread([]);

  await renderThread();

  expect(getComposer()).toHaveProp('maxFontSizeMultiplier', 1.4);
});

it('shortens a list by the height of the keyboard', async () => {
  const keyboard = { ...KeyboardController.state(), isVisible: true, height: 300 };
  jest.mocked(useKeyboardState).mockImplementation((selectValue) => selectValue?.(keyboard));

  await renderScreen('Recipients', { announcementId: 'boiler', acknowledged: false });

  expect(screen.getByTestId('keyboard-spacer')).toHaveStyle({ height: 300 });
});
