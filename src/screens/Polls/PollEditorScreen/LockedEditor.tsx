import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useLazyGetPollQuery, useUpdatePollMutation } from '../../../api/polls';
import type { PollDetail } from '../../../api/schema';
import { EditorScreen } from '../../../components/forms/EditorScreen';
import { FormDateTimeField } from '../../../components/forms/FormFields';
import { Notice } from '../../../components/states/Notice';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useEditForm } from '../../../hooks/useEditForm';
import { i18n } from '../../../i18n';
import { closeScreen } from '../../../utils/navigation';
import { buildClosingTimeField } from './pollMergeFields';

type LockedEditorProps = { poll: PollDetail; draftKey: string };

function buildSchema(poll: PollDetail) {
  return z.object({
    closesAt: z
      .string()
      .refine(
        (closesAt) => !dayjs(closesAt).isBefore(poll.closesAt),
        i18n.t('errors.invalid_schedule'),
      ),
  });
}

function getLockedTerms(poll: PollDetail) {
  const { kind, question, description, config, quorumPercent, anonymous, liveResults } = poll;
  const options = poll.options.map(({ id: _id, ...content }) => content);
  return { kind, question, description, options, config, quorumPercent, anonymous, liveResults };
}

/** After the first ballot, only a later closing time can be saved. */
export function LockedEditor({ poll, draftKey }: LockedEditorProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [getPoll] = useLazyGetPollQuery();
  const [updatePoll] = useUpdatePollMutation();
  const form = useEditForm({
    draftKey,
    resource: {
      schema: buildSchema(poll),
      mergeFields: { closesAt: buildClosingTimeField() },
      buildValues: ({ closesAt }) => ({ closesAt }),
      fetchItem: (id) => getPoll(id).unwrap(),
      updateItem: (savedPoll, { closesAt }) =>
        updatePoll({
          id: savedPoll.id,
          expectedVersion: savedPoll.version,
          ...getLockedTerms(savedPoll),
          closesAt,
        }).unwrap(),
    },
    item: poll,
    onSaved: () => closeScreen(navigation),
  });

  return (
    <EditorScreen title={t('polls.edit')} submitLabel={t('common.save')} form={form}>
      <Notice icon="lock-outline" tone="amber" message={t('errors.poll_locked')} />
      <FormDateTimeField
        control={form.control}
        name="closesAt"
        mode="datetime"
        label={t('pollEditor.closesAt')}
      />
    </EditorScreen>
  );
}
