import { useMemo } from 'react';
import { buildAuthorizationHeaders } from '../api/client';
import { useAdapters } from '../context/AdaptersContext';
import { selectToken } from '../reducers/session';
import { useAppSelector } from './useStore';

export function useAuthorizedSource(path: string) {
  const { apiUrl } = useAdapters();
  const token = useAppSelector(selectToken);
  return useMemo(
    () => ({ uri: `${apiUrl}${path}`, headers: buildAuthorizationHeaders(token) }),
    [apiUrl, path, token],
  );
}
