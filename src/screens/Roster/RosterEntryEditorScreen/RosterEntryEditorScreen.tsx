import { useTranslation } from 'react-i18next';
import { useGetRosterEntryQuery } from '../../../api/roster';
import type { RosterEntryResponse } from '../../../api/schema';
import { EditorScreen } from '../../../components/forms/EditorScreen';
import { FallbackScreen } from '../../../components/states/QueryFallback';
import type { ScreenProps } from '../../../constants/routes';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCreateForm } from '../../../hooks/useCreateForm';
import { useEditForm } from '../../../hooks/useEditForm';
import { showSuccessToast } from '../../../utils/feedback';
import { closeScreen } from '../../../utils/navigation';
import { EntryFields } from './EntryFields';
import { buildEntryValues, useEntryResource } from './useEntryResource';

function CreateForm({ communityId }: { communityId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const form = useCreateForm({
    draftKey: `rosterEntry:${communityId}`,
    resource: useEntryResource(),
    defaultValues: buildEntryValues({ communityId }),
    onCreated() {
      showSuccessToast(t('common.saved'));
      closeScreen(navigation);
    },
  });
  return (
    <EditorScreen title={t('roster.add')} submitLabel={t('common.save')} form={form}>
      <EntryFields control={form.control} communityId={communityId} />
    </EditorScreen>
  );
}

function EditForm({ entry }: { entry: RosterEntryResponse }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const form = useEditForm({
    draftKey: `rosterEntry:${entry.id}`,
    resource: useEntryResource(),
    item: entry,
    onSaved: () => closeScreen(navigation),
  });
  return (
    <EditorScreen title={t('common.edit')} submitLabel={t('common.save')} form={form}>
      <EntryFields control={form.control} communityId={entry.communityId} />
    </EditorScreen>
  );
}

function EditFormLoader({ entryId }: { entryId: string }) {
  const query = useGetRosterEntryQuery(entryId);
  if (!query.currentData) return <FallbackScreen query={query} />;
  return <EditForm entry={query.currentData} />;
}

export function RosterEntryEditorScreen({ route: { params } }: ScreenProps<'RosterEntryEditor'>) {
  return 'entryId' in params ? <EditFormLoader {...params} /> : <CreateForm {...params} />;
}
