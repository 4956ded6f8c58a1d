import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useGetAgendaItemQuery } from '../../api/agenda';
import type { AgendaItemDetail } from '../../api/schema';
import { AttachmentsField } from '../../components/forms/AttachmentsField';
import { EditorScreen } from '../../components/forms/EditorScreen';
import { FormTextField } from '../../components/forms/FormFields';
import { FallbackScreen } from '../../components/states/QueryFallback';
import type { ScreenProps } from '../../constants/routes';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCreateForm } from '../../hooks/useCreateForm';
import type { DraftForm } from '../../hooks/useDraftForm';
import { useDraftUploads } from '../../hooks/useDraftUploads';
import { useEditForm } from '../../hooks/useEditForm';
import { closeScreen, replaceScreen } from '../../utils/navigation';
import {
  type AgendaItemValues,
  buildItemValues,
  useAgendaItemResource,
} from './useAgendaItemResource';

function ItemEditor({
  form,
  item,
}: {
  form: DraftForm<AgendaItemValues>;
  item?: AgendaItemDetail;
}) {
  const { t } = useTranslation();
  const { control } = form;
  const uploader = useDraftUploads(form.draftKey, (file) =>
    form.setValue('addedAttachments', [...form.getValues('addedAttachments'), file]),
  );
  const [communityId, addedAttachments, removedAttachmentIds] = useWatch({
    control,
    name: ['communityId', 'addedAttachments', 'removedAttachmentIds'],
  });

  return (
    <EditorScreen
      title={item ? t('common.edit') : t('agenda.addItem')}
      submitLabel={t('common.save')}
      isSubmitDisabled={uploader.uploads.length > 0}
      form={form}
    >
      <FormTextField control={control} name="title" label={t('common.title')} autoFocus={!item} />
      <FormTextField
        control={control}
        name="body"
        label={t('common.optionalDescription')}
        multiline
      />
      <AttachmentsField
        communityId={communityId}
        savedAttachments={item?.attachments ?? []}
        uploader={uploader}
        changes={{ addedAttachments, removedAttachmentIds }}
        onChange={form.setValues}
      />
    </EditorScreen>
  );
}

function CreateForm({ meetingId, communityId }: { meetingId: string; communityId: string }) {
  const navigation = useAppNavigation();
  const form = useCreateForm({
    draftKey: `agendaItem:${communityId}:${meetingId}`,
    resource: useAgendaItemResource(meetingId),
    defaultValues: buildItemValues({ communityId }),
    onCreated: ({ id }) => replaceScreen(navigation, 'AgendaItem', { meetingId, itemId: id }),
  });
  return <ItemEditor form={form} />;
}

function EditForm({ item }: { item: AgendaItemDetail }) {
  const navigation = useAppNavigation();
  const form = useEditForm({
    draftKey: `agendaItem:${item.id}`,
    resource: useAgendaItemResource(item.meetingId),
    item,
    onSaved: () => closeScreen(navigation),
  });
  return <ItemEditor form={form} item={item} />;
}

function EditFormLoader({ itemId }: { itemId: string }) {
  const query = useGetAgendaItemQuery(itemId);
  return query.currentData ? (
    <EditForm item={query.currentData} />
  ) : (
    <FallbackScreen query={query} />
  );
}

export function AgendaItemEditorScreen({ route: { params } }: ScreenProps<'AgendaItemEditor'>) {
  return 'itemId' in params ? <EditFormLoader {...params} /> : <CreateForm {...params} />;
}
