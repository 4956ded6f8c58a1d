import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useCreateThreadMutation } from '../../api/discussions';
import { LIMITS } from '../../api/limits';
import { MuteNotice } from '../../components/content/MuteNotice';
import { EditorScreen } from '../../components/forms/EditorScreen';
import { FormScopeField, FormTextField } from '../../components/forms/FormFields';
import type { ScreenProps } from '../../constants/routes';
import { useActiveMute } from '../../hooks/useActiveMute';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useAppDispatch } from '../../hooks/useStore';
import { itemQueued } from '../../reducers/outbox';
import { getFailureCode } from '../../utils/errors';
import { showSuccessToast } from '../../utils/feedback';
import { closeScreen, replaceScreen } from '../../utils/navigation';
import { buildTextSchema } from '../../utils/validation';

const SCHEMA = z.object({
  communityId: z.string(),
  title: buildTextSchema(LIMITS.ThreadCreate.title),
  body: buildTextSchema(LIMITS.ThreadCreate.body),
});

export function ThreadEditorScreen({ route, navigation }: ScreenProps<'ThreadEditor'>) {
  const { t } = useTranslation();
  const { communityId } = route.params;
  const dispatch = useAppDispatch();
  const [createThread] = useCreateThreadMutation();
  const form = useDraftForm({
    draftKey: `thread:${communityId}`,
    schema: SCHEMA,
    defaultValues: { communityId, title: '', body: '' },
    async onSubmit(values, id) {
      const { error } = await createThread({ id, ...values });
      if (!error) return replaceScreen(navigation, 'Thread', { threadId: id });
      if (getFailureCode(error) !== 'offline') throw error;

      dispatch(itemQueued({ kind: 'thread', id, ...values }));
      showSuccessToast(t('outbox.waiting'));
      closeScreen(navigation);
    },
  });

  const scopeId = useWatch({ control: form.control, name: 'communityId' });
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
        autoFocusIfEmpty
      />
      <FormTextField control={form.control} name="body" label={t('common.message')} multiline />
      <FormScopeField
        control={form.control}
        name="communityId"
        communityId={communityId}
        requiredRole="member"
      />
    </EditorScreen>
  );
}
