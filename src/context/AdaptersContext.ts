import { createContext, useContext } from 'react';
import type { Adapters } from '../adapters/types';

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = useContext(AdaptersContext);
  if (!adapters) throw new Error('useAdapters requires an AdaptersContext provider');
  return adapters;
}

export function useIsRtl(): boolean {
  return useAdapters().layoutDirection.isRtl;
}
