import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useCreateActionMutation } from '../../api/moderation';
import { EditorScreen } from '../../components/forms/EditorScreen';
import { Notice } from '../../components/states/Notice';
import type { ScreenProps } from '../../constants/routes';
import { useDraftForm } from '../../hooks/useDraftForm';
import { getFailureCode } from '../../utils/errors';
import { showSuccessToast } from '../../utils/feedback';
import { closeScreen } from '../../utils/navigation';
import { describeHideEffect } from './describeHideEffect';
import { ReasonList, REASONS } from './ReasonList';

const SCHEMA = z.object({ reason: z.enum(REASONS) });

/** Hides content without a report, so the moderator has to give the reason. */
export function HideScreen({ route: { params: target }, navigation }: ScreenProps<'Hide'>) {
  const { t } = useTranslation();
  const [createAction] = useCreateActionMutation();
  const form = useDraftForm({
    draftKey: `hide:${target.targetId}`,
    schema: SCHEMA,
    defaultValues: {},
    async onSubmit({ reason }) {
      const { error } = await createAction({ ...target, action: 'hide', reason });
      const isAlreadyHidden = getFailureCode(error) === 'already_handled';
      if (error && !isAlreadyHidden) throw error;
      showSuccessToast(t('moderation.actions.hide'));
      closeScreen(navigation);
    },
  });
  const { value: reason, onChange: setReason } = useController({
    control: form.control,
    name: 'reason',
  }).field;

  return (
    <EditorScreen
      title={t('moderation.hideTitle')}
      submitLabel={t('moderation.hide')}
      isSubmitDisabled={!reason}
      form={form}
    >
      <ReasonList value={reason} onChange={setReason} />
      <Notice icon="eye-off-outline" tone="amber" message={describeHideEffect(target.targetType)} />
    </EditorScreen>
  );
}
