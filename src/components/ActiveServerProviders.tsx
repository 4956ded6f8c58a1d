import type { PropsWithChildren } from 'react';
import { ServersContext, useRegistryState } from '../context/ServersContext';
import type { ServerRegistry } from '../servers/registry';
import { AppProviders } from './AppProviders';

type ActiveServerProvidersProps = PropsWithChildren<{ registry: ServerRegistry }>;

export function ActiveServerProviders({ registry, children }: ActiveServerProvidersProps) {
  const { activeConnection } = useRegistryState(registry);
  if (!activeConnection) return null;
  return (
    <ServersContext value={registry}>
      <AppProviders adapters={activeConnection.adapters} store={activeConnection.store}>
        {children}
      </AppProviders>
    </ServersContext>
  );
}
