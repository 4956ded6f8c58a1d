import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { advanceTime } from './renderApp';

/** Refreshes the screen that was opened last. RefreshControl has no role or label to query. */
export async function pullToRefresh() {
  const control = screen.UNSAFE_queryAllByType(RefreshControl).at(-1);
  if (!control) throw new Error('The screen has no RefreshControl');
  fireEvent(control, 'refresh');
  await advanceTime();
}
