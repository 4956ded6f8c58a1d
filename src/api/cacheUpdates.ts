import { createNextState, type Dispatch, type Draft } from '@reduxjs/toolkit';
import { type QueryEndpoint, queryUtilities } from './baseApi';
import { type CacheState, selectOfflineResponses } from './offlineCache';

/** Replaces the data of a query, without affecting its running request or its error. */
export function setQueryData(endpointName: string, arg: unknown, value: unknown) {
  return queryUtilities.upsertQueryEntries([{ endpointName, arg, value }], {
    keepRequestState: true,
  });
}

/** Changes every response of an offline endpoint, whether or not a screen is showing it. */
export function updateResponses<Arg, Data>(
  endpoint: QueryEndpoint<Arg, Data>,
  updateData: NoInfer<(data: Draft<Data>, arg: Arg) => void>,
) {
  return (dispatch: Dispatch, getState: () => CacheState) => {
    for (const { endpointName, arg, data } of Object.values(selectOfflineResponses(getState()))) {
      if (endpointName !== endpoint.name) continue;
      const newData = createNextState(data as Data, (draft) => {
        updateData(draft, arg as Arg);
      });
      if (newData !== data) dispatch(setQueryData(endpointName, arg, newData));
    }
  };
}
