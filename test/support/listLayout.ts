import { fireEvent } from '@testing-library/react-native';
import { advanceTime } from './renderApp';

const VIEWPORT = { x: 0, y: 0, width: 400, height: 600 };
const ROW = { ...VIEWPORT, height: 100 };

// Jest has no layout engine, so FlashList measures 0 for every row and mounts them all. These are
// the functions that its own jestSetup replaces.
beforeEach(() => {
  const layout = jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout');
  jest.spyOn(layout, 'measureParentSize').mockReturnValue(VIEWPORT);
  jest.spyOn(layout, 'measureFirstChildLayout').mockReturnValue(VIEWPORT);
  jest.spyOn(layout, 'measureItemLayout').mockReturnValue(ROW);
});

/** Scrolls the list that contains `element` until the row at `rowIndex` is at its top. */
export async function scrollToRow(element: Parameters<typeof fireEvent>[0], rowIndex: number) {
  fireEvent.scroll(element, { nativeEvent: { contentOffset: { x: 0, y: rowIndex * ROW.height } } });
  await advanceTime();
}
