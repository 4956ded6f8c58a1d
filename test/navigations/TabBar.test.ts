import {
  fireEvent,
  isHiddenFromAccessibility,
  screen,
  within,
} from '@testing-library/react-native';
import { TAB_ROLE } from '../../src/navigations/TabBar';
import { server } from '../support/fakeServer';
import { pressControl, renderScreen } from '../support/renderApp';

const LABELS = ['Home', 'Communities', 'Inbox', 'Settings'];

const getTab = (name: string) => screen.getByRole(TAB_ROLE, { name });
const listVisibleLabels = () => LABELS.filter((label) => within(getTab(label)).queryByText(label));
const buildLayoutEvent = (width: number) => ({ nativeEvent: { layout: { width } } });

/** The events bubble to the hidden row that measures the labels, and to the bar. */
function emitLayout({ labelsWidth, barWidth }: { labelsWidth: number; barWidth: number }) {
  screen
    .getAllByText('Home', { includeHiddenElements: true })
    .filter((label) => isHiddenFromAccessibility(label))
    .forEach((label) => fireEvent(label, 'layout', buildLayoutEvent(labelsWidth)));
  fireEvent(getTab('Home'), 'layout', buildLayoutEvent(barWidth));
}

it('shows every label when all fit', async () => {
  await renderScreen('Tabs');

  emitLayout({ labelsWidth: 319, barWidth: 320 });

  expect(listVisibleLabels()).toEqual(['Home', 'Communities', 'Inbox', 'Settings']);
});

it('shows only the label of the active tab when they do not fit', async () => {
  await renderScreen('Tabs');
  emitLayout({ labelsWidth: 321, barWidth: 320 });

  await pressControl('Settings', TAB_ROLE);

  expect(listVisibleLabels()).toEqual(['Settings']);
});

it.each([
  [99, '99'],
  [100, '99+'],
])('shows %d unread alerts as %s', async (count, badge) => {
  server.onGet('/notifications/unread-count').reply(200, { count });

  await renderScreen('Tabs');

  expect(within(getTab('Inbox')).getByText(badge)).toBeOnTheScreen();
});
