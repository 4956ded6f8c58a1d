import type { AxiosRequestConfig } from 'axios';
import { sendRequest } from '../api/client';
import { useAdapters } from '../context/AdaptersContext';
import { useAppStore } from './useStore';

/** Sends a request whose body or response is a file, and so does not belong in the cache. */
export function useRawRequest() {
  const { dispatch, getState } = useAppStore();
  const { apiUrl } = useAdapters();

  return async function sendRawRequest<Data>(config: AxiosRequestConfig): Promise<Data> {
    const result = await sendRequest<Data>(config, { dispatch, getState, apiUrl });
    if (result.error) throw result.error;
    return result.data;
  };
}
