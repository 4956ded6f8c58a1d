import { selectStoredState } from '../../src/reducers/clientState';
import { draftSaved } from '../../src/reducers/drafts';
import { itemQueued, readMarkerQueued } from '../../src/reducers/outbox';
import { signedIn, signedOut } from '../../src/reducers/session';
import { createStore } from '../../src/store';
import { MARIA } from '../builders/common';
import { buildQueuedPost } from '../builders/discussions';
import { createFakeAdapters } from '../support/fakeAdapters';

it.each([
  draftSaved({ key: 'reply:boiler', values: { body: 'Rent strike' } }),
  itemQueued(buildQueuedPost()),
  readMarkerQueued({ kind: 'readMarker', id: 'marker', threadId: 'boiler', postIds: ['post-1'] }),
])('stores nothing for $type after a sign-out', (action) => {
  const store = createStore(createFakeAdapters());
  store.dispatch(signedIn({ token: 'token-1', user: MARIA }));
  store.dispatch(signedOut());

  store.dispatch(action);

  const { drafts, outbox } = selectStoredState(store.getState());
  expect({ drafts, outbox }).toEqual({ drafts: {}, outbox: [] });
});
