import { z } from 'zod';
import { selectProfile } from '../reducers/session';
import type { Connection } from './connection';
import { LEGACY_STORAGE_SUFFIX } from './serverList';

const RECIPIENT_SCHEMA = z.object({ recipientId: z.string() });

/** A push names the account instead of the server, whose host Apple and Google would then see. */
export function findPushConnection(
  connections: Connection[],
  pushData: unknown,
): Connection | undefined {
  const recipientId = RECIPIENT_SCHEMA.safeParse(pushData).data?.recipientId;
  // A push that version 0.1.0 received has no recipientId.
  if (!recipientId) {
    return connections.find(({ server }) => server.storageSuffix === LEGACY_STORAGE_SUFFIX);
  }
  return connections.find(({ store }) => selectProfile(store.getState())?.id === recipientId);
}
