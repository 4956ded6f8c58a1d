import { useState } from 'react';
import type { PollDetail } from '../../../api/schema';
import { useDraft } from '../../../hooks/useDraft';
import { type Answer, type BallotDraft, convertToDraft } from '../ballots/ballotDraft';

export const getBallotDraftKey = (poll: PollDetail) => `ballot:${poll.id}:${poll.revision}`;

/** The draft of an anonymous ballot stays in component state, and so never reaches the disk. */
export function useBallotDraft(poll: PollDetail, ownAnswer: Answer | null) {
  const initialDraft = convertToDraft(ownAnswer);
  const storedDraft = useDraft(getBallotDraftKey(poll), initialDraft);
  const [changes, setChanges] = useState<Partial<BallotDraft>>({});
  if (!poll.anonymous) return storedDraft;

  return {
    values: { ...initialDraft, ...changes },
    update: (newChanges: Partial<BallotDraft>) =>
      setChanges((current) => ({ ...current, ...newChanges })),
    clear: () => setChanges({}),
  };
}
