import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { AppProviders } from '../../src/components/AppProviders';
import { createStore } from '../../src/store';
import { createFakeAdapters } from './fakeAdapters';

/** Renders one component, without navigation or sagas. */
export function renderWithProviders(element: ReactElement) {
  const adapters = createFakeAdapters();
  render(
    <AppProviders adapters={adapters} store={createStore(adapters)}>
      {element}
    </AppProviders>,
  );
}
