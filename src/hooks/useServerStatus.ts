import { useGetServerStatusQuery } from '../api/server';
import { useAdapters } from '../context/AdaptersContext';
import { NO_SERVER_URL } from '../servers/connection';

/** The query for the active server's name, version and links. */
export function useServerStatus() {
  const { apiUrl } = useAdapters();
  return useGetServerStatusQuery(apiUrl, { skip: apiUrl === NO_SERVER_URL });
}
