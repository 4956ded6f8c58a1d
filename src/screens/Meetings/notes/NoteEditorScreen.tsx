import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  useCreateNoteMutation,
  useGetAgendaItemQuery,
  useLazyGetAgendaItemQuery,
  useUpdateNoteMutation,
} from '../../../api/agenda';
import { LIMITS } from '../../../api/limits';
import type { NoteResponse } from '../../../api/schema';
import { EditorScreen } from '../../../components/forms/EditorScreen';
import { FormTextField } from '../../../components/forms/FormFields';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { ErrorState } from '../../../components/states/ErrorState';
import { FallbackScreen } from '../../../components/states/QueryFallback';
import type { ScreenProps } from '../../../constants/routes';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useEditForm } from '../../../hooks/useEditForm';
import { getFailureCode } from '../../../utils/errors';
import { closeScreen } from '../../../utils/navigation';
import { buildTextSchema } from '../../../utils/validation';

const SCHEMA = z.object({ text: buildTextSchema(LIMITS.NoteUpdate.text) });

function NoteEditor({ note, communityId }: { note: NoteResponse; communityId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [getItem] = useLazyGetAgendaItemQuery();
  const [createNote] = useCreateNoteMutation();
  const [updateNote] = useUpdateNoteMutation();
  const form = useEditForm({
    draftKey: `note:${communityId}:${note.id}`,
    resource: {
      schema: SCHEMA,
      mergeFields: { text: { label: t('notes.name'), formatValue: ({ text }) => text } },
      buildValues: ({ text }) => ({ text }),
      async fetchItem(noteId) {
        const { notes } = await getItem(note.itemId).unwrap();
        return notes.find(({ id }) => id === noteId) ?? note;
      },
      async updateItem({ id, itemId, version }, { text }) {
        try {
          await updateNote({ id, expectedVersion: version, text }).unwrap();
        } catch (error) {
          if (getFailureCode(error) !== 'not_found') throw error;
          await createNote({ id, itemId, text }).unwrap();
        }
      },
    },
    item: note,
    onSaved: () => closeScreen(navigation),
  });
  return (
    <EditorScreen title={t('notes.title')} submitLabel={t('common.save')} form={form}>
      <FormTextField
        control={form.control}
        name="text"
        label={t('notes.name')}
        multiline
        autoFocus
      />
    </EditorScreen>
  );
}

export function NoteEditorScreen({ route: { params } }: ScreenProps<'NoteEditor'>) {
  const query = useGetAgendaItemQuery(params.itemId);
  const item = query.currentData;
  const savedNote = item?.notes.find(({ id }) => id === params.noteId);
  // If another organizer deletes the note, the editor stays open, and saving adds it again.
  const [openedNote, setOpenedNote] = useState(savedNote);
  if (savedNote && !openedNote) setOpenedNote(savedNote);
  const note = savedNote ?? openedNote;

  if (!item || (!note && query.isFetching)) return <FallbackScreen query={query} />;
  if (note) return <NoteEditor note={note} communityId={item.communityId} />;
  return (
    <Screen header={<Header />}>
      <ErrorState failureCode="not_found" onRetry={query.refetch} />
    </Screen>
  );
}
