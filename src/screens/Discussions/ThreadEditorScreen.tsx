import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MuteNotice } from '../../components/content/MuteNotice';
import { EditorScreen } from '../../components/forms/EditorScreen';
import { FormScopeField, FormTextField } from '../../components/forms/FormFields';
import { FormPhotosField } from '../../components/forms/FormPhotosField';
import type { ScreenProps } from '../../constants/routes';
import { useActiveMute } from '../../hooks/useActiveMute';
import { useCreateForm } from '../../hooks/useCreateForm';
import { useAppDispatch } from '../../hooks/useStore';
import { itemQueued } from '../../reducers/outbox';
import { showSuccessToast } from '../../utils/feedback';
import { closeScreen, replaceScreen } from '../../utils/navigation';
import { MentionSuggestions } from './MentionSuggestions';
import { useMentionInput } from './useMentionInput';
import { useThreadResource } from './useThreadResource';

export function ThreadEditorScreen({ route, navigation }: ScreenProps<'ThreadEditor'>) {
  const { t } = useTranslation();
  const { communityId } = route.params;
  const dispatch = useAppDispatch();
  const form = useCreateForm({
    draftKey: `thread:${communityId}`,
    resource: useThreadResource(),
    defaultValues: { communityId, title: '', body: '', mentions: [], photos: [] },
    onCreated: ({ id }) => replaceScreen(navigation, 'Thread', { threadId: id }),
    onOffline(id, values) {
      dispatch(itemQueued({ kind: 'thread', id, ...values }));
      showSuccessToast(t('outbox.waiting'));
      closeScreen(navigation);
    },
  });

  const [scopeId, body, mentions] = useWatch({
    control: form.control,
    name: ['communityId', 'body', 'mentions'],
  });
  const mentionInput = useMentionInput({ body, mentions }, (values) => {
    form.setValue('mentions', values.mentions);
    form.setValue('body', values.body, { shouldValidate: form.formState.isSubmitted });
  });
  const mute = useActiveMute(scopeId);

  return (
    <EditorScreen
      title={t('discussions.new')}
      submitLabel={t('discussions.start')}
      isSubmitDisabled={Boolean(mute)}
      form={form}
    >
      {mute && <MuteNotice mute={mute} />}
      <FormTextField
        control={form.control}
        name="title"
        label={t('common.title')}
        placeholder={t('editors.examples.threadTitle')}
        autoFocusIfEmpty
      />
      <FormTextField
        control={form.control}
        name="body"
        label={t('common.message')}
        placeholder={t('editors.examples.threadBody')}
        multiline
        onChangeText={mentionInput.changeText}
      />
      {mentionInput.query !== undefined && (
        <MentionSuggestions
          communityId={scopeId}
          query={mentionInput.query}
          onSelect={mentionInput.insertMention}
        />
      )}
      <FormPhotosField control={form.control} name="photos" />
      <FormScopeField
        control={form.control}
        name="communityId"
        communityId={communityId}
        requiredRole="member"
      />
    </EditorScreen>
  );
}
