import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { LIMITS } from '../../../api/limits';
import { useUpdatePollMutation } from '../../../api/polls';
import type { PollDetail } from '../../../api/schema';
import { EditorScreen } from '../../../components/forms/EditorScreen';
import { FormDateTimeField, FormTextField } from '../../../components/forms/FormFields';
import { Notice } from '../../../components/states/Notice';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { i18n } from '../../../i18n';
import { closeScreen } from '../../../utils/navigation';
import { buildTextSchema } from '../../../utils/validation';

type LockedEditorProps = { poll: PollDetail; draftKey: string };

function buildSchema(poll: PollDetail) {
  return z.object({
    description: buildTextSchema(LIMITS.PollCreate.description),
    closesAt: z
      .string()
      .refine(
        (closesAt) => !dayjs(closesAt).isBefore(poll.closesAt),
        i18n.t('errors.invalid_schedule'),
      ),
  });
}

function getLockedTerms(poll: PollDetail) {
  const { kind, question, config, quorumPercent, anonymous, liveResults } = poll;
  const options = poll.options.map(({ id: _id, ...content }) => content);
  return { kind, question, options, config, quorumPercent, anonymous, liveResults };
}

/** After the first ballot, only the description and a later closing time can be saved. */
export function LockedEditor({ poll, draftKey }: LockedEditorProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [updatePoll] = useUpdatePollMutation();
  const form = useDraftForm({
    draftKey,
    schema: buildSchema(poll),
    defaultValues: { description: poll.description, closesAt: poll.closesAt },
    async onSubmit(values) {
      await updatePoll({ id: poll.id, ...getLockedTerms(poll), ...values }).unwrap();
      closeScreen(navigation);
    },
  });

  return (
    <EditorScreen title={t('polls.edit')} submitLabel={t('common.save')} form={form}>
      <Notice icon="lock-outline" tone="amber" message={t('errors.poll_locked')} />
      <FormTextField
        control={form.control}
        name="description"
        label={t('common.optionalDescription')}
        multiline
      />
      <FormDateTimeField
        control={form.control}
        name="closesAt"
        mode="datetime"
        label={t('pollEditor.closesAt')}
      />
    </EditorScreen>
  );
}
