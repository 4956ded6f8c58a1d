import { useTranslation } from 'react-i18next';
import { useGetPollQuery, usePublishAddendumMutation } from '../../api/polls';
import { EditorScreen } from '../../components/forms/EditorScreen';
import { FormTextField } from '../../components/forms/FormFields';
import { Notice } from '../../components/states/Notice';
import { UserText } from '../../components/text/UserText';
import type { ScreenProps } from '../../constants/routes';
import { useAddendumForm } from '../../hooks/useAddendumForm';

export function PollAddendumScreen({ route }: ScreenProps<'PollAddendum'>) {
  const { t } = useTranslation();
  const { pollId } = route.params;
  const { currentData: poll } = useGetPollQuery(pollId);
  const [publishAddendum] = usePublishAddendumMutation();
  const form = useAddendumForm(`addendum:${pollId}`, (addendum) =>
    publishAddendum({ pollId, ...addendum }).unwrap(),
  );

  return (
    <EditorScreen title={t('addenda.title')} submitLabel={t('common.publish')} form={form}>
      {poll && <UserText variant="headline">{poll.question}</UserText>}
      <FormTextField
        control={form.control}
        name="text"
        label={t('common.message')}
        multiline
        autoFocus
      />
      <Notice icon="information-outline" tone="blue" message={t('addenda.explanation')} />
    </EditorScreen>
  );
}
