import { screen, within } from '@testing-library/react-native';
import { pressElement } from './renderApp';

/** Role queries skip the sheet, because a container is not an accessibility element. */
export function getSheetQueries() {
  return within(screen.UNSAFE_getByProps({ role: 'dialog' }));
}

/** Presses a button of the open sheet whose label also appears on the screen behind it. */
export async function pressSheetButton(name: string) {
  await pressElement(getSheetQueries().getByRole('button', { name }));
}
