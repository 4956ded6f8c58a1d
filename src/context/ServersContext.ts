import { createContext, useContext, useSyncExternalStore } from 'react';
import type { ServerRegistry } from '../servers/registry';

export const ServersContext = createContext<ServerRegistry | null>(null);

export function useServerRegistry(): ServerRegistry {
  const registry = useContext(ServersContext);
  if (!registry) throw new Error('useServerRegistry requires a ServersContext provider');
  return registry;
}

export function useRegistryState(registry: ServerRegistry) {
  return useSyncExternalStore(registry.subscribe, registry.getState);
}
