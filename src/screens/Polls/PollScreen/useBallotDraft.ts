import { useEffect, useState } from 'react';
import type { PollDetail } from '../../../api/schema';
import { useDraft } from '../../../hooks/useDraft';
import { useAppDispatch } from '../../../hooks/useStore';
import { draftDeleted } from '../../../reducers/drafts';
import { convertToDraft } from '../answers';
import type { Answer, BallotDraft } from '../ballots/ballotDraft';

const getDraftKey = (pollId: string) => `ballot:${pollId}`;

/** The draft of an anonymous or proxy ballot stays in component state, and never reaches the disk. */
export function useBallotDraft(
  poll: PollDetail,
  ownAnswer: Answer | null,
  { isProxy }: { isProxy: boolean },
) {
  const isStored = !poll.anonymous && !isProxy;
  const terms = { revision: poll.revision, optionsKey: poll.options.map(({ id }) => id).join() };
  const initialDraft = { ...terms, values: convertToDraft(ownAnswer) };
  const storedDraft = useDraft(getDraftKey(poll.id), initialDraft);
  const [editedDraft, setEditedDraft] = useState<typeof initialDraft>();
  // A change that was never submitted must not pass for the recorded vote.
  const draft = editedDraft ?? (poll.hasVoted || isProxy ? initialDraft : storedDraft.values);
  const isOutdated = draft.revision !== poll.revision;
  // A changed question gets new option ids, after which only the text still applies.
  const hasSameOptions = poll.options.length > 0 && draft.optionsKey === terms.optionsKey;
  const values =
    isOutdated && !hasSameOptions
      ? { ...initialDraft.values, text: draft.values.text }
      : draft.values;

  function differsFromInitial(otherValues: BallotDraft) {
    return JSON.stringify(otherValues) !== JSON.stringify(initialDraft.values);
  }

  function updateValues(changes: Partial<BallotDraft>) {
    const newDraft = { ...terms, values: { ...values, ...changes } };
    setEditedDraft(newDraft);
    if (isStored) storedDraft.updateValues(newDraft);
  }

  function clearValues() {
    setEditedDraft(undefined);
    if (isStored) storedDraft.clearValues();
  }

  return {
    values,
    isOutdated,
    isEdited: differsFromInitial(values),
    isStored,
    hasUnsentChange:
      isStored && poll.hasVoted && !editedDraft && differsFromInitial(storedDraft.values.values),
    updateValues,
    clearValues,
    acceptRevision: () => updateValues({}),
    restoreUnsentChange: () => setEditedDraft(storedDraft.values),
  };
}

/** Deletes the stored draft once the poll has become anonymous or stopped accepting the vote. */
export function useBallotDraftCleanup(poll: PollDetail | undefined) {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (poll && (poll.anonymous || !poll.canVote)) dispatch(draftDeleted(getDraftKey(poll.id)));
  }, [dispatch, poll]);
}
