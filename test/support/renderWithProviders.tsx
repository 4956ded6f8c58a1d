import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { AppProviders } from '../../src/components/AppProviders';
import { ServersContext } from '../../src/context/ServersContext';
import { ServerRegistry } from '../../src/servers/registry';
import { createStore } from '../../src/store';
import { createFakeAdapters } from './fakeAdapters';

/** Renders one component, without navigation or sagas. */
export function renderWithProviders(element: ReactElement) {
  const adapters = createFakeAdapters();
  render(
    <ServersContext value={new ServerRegistry(adapters)}>
      <AppProviders adapters={adapters} store={createStore(adapters)}>
        {element}
      </AppProviders>
    </ServersContext>,
  );
}
