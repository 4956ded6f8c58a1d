import { randomUUID } from 'expo-crypto';
import { useCreateNoteMutation } from '../../../api/agenda';
import type { MeetingDetail, Minutes } from '../../../api/schema';
import { useDraft } from '../../../hooks/useDraft';
import { getFailureCode } from '../../../utils/errors';
import { isBlankText } from '../../../utils/invisibleCharacters';

/** An organizer's unsaved note. It stays with its item when another organizer moves the agenda on. */
export function useNoteDraft({ id, communityId, items }: MeetingDetail | Minutes) {
  const draft = useDraft(`note:${communityId}:${id}`, { id: '', itemId: '', text: '' });
  const [createNote, { isLoading: isSaving }] = useCreateNoteMutation();
  const { text } = draft.values;
  // A note whose item has been deleted moves to the last item.
  const item = items.find((candidate) => candidate.id === draft.values.itemId) ?? items.at(-1);
  const itemId = text === '' ? undefined : item?.id;

  function changeText(shownItemId: string, newText: string) {
    if (newText === '') return draft.clearValues();
    draft.updateValues({ id: draft.values.id || randomUUID(), itemId: shownItemId, text: newText });
  }

  async function saveNote() {
    if (!itemId || isBlankText(text)) return;
    try {
      await createNote({ ...draft.values, itemId }).unwrap();
    } catch (error) {
      // Someone has edited the note of an earlier attempt, so this text becomes another one.
      if (getFailureCode(error) === 'version_conflict') draft.updateValues({ id: randomUUID() });
      throw error;
    }
    draft.clearValues();
  }

  return {
    id: draft.values.id,
    itemId,
    text,
    isSaving,
    changeText,
    saveNote,
    discardNote: draft.clearValues,
  };
}

export type NoteDraft = ReturnType<typeof useNoteDraft>;
