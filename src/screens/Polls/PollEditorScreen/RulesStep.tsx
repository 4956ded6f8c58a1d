import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FormDateTimeField,
  FormScopeField,
  FormSwitch,
} from '../../../components/forms/FormFields';
import { SwitchRow } from '../../../components/inputs/SwitchRow';
import { RowGroup } from '../../../components/layout/Card';
import { Notice } from '../../../components/states/Notice';
import { AdvancedRules } from './AdvancedRules';
import type { PollStepProps } from './stepProps';

export function RulesStep({ form, poll, tiedPoll }: PollStepProps) {
  const { t } = useTranslation();
  const { control, setValue } = form;
  const [communityId, agendaItemId, anonymous, liveResults, paperBallots] = useWatch({
    control,
    name: ['communityId', 'agendaItemId', 'anonymous', 'liveResults', 'paperBallots'],
  });
  const isInMeeting = Boolean(agendaItemId);

  function setAnonymous(isAnonymous: boolean) {
    setValue('anonymous', isAnonymous);
    if (isAnonymous) setValue('liveResults', false);
  }

  return (
    <>
      {!poll && !tiedPoll && !isInMeeting && (
        <FormScopeField
          control={control}
          name="communityId"
          communityId={communityId}
          requiredRole="organizer"
        />
      )}
      {isInMeeting ? (
        <Notice icon="gavel" tone="primary" message={t('meetingVotes.waitsForChair')} />
      ) : (
        <FormDateTimeField
          control={control}
          name="closesAt"
          mode="datetime"
          label={t('pollEditor.closesAt')}
        />
      )}
      {paperBallots ? (
        <Notice icon="incognito" tone="blue" message={t('paperBallots.editorNotice')} />
      ) : (
        <RowGroup>
          <SwitchRow
            label={t('pollEditor.anonymous')}
            hint={t('pollEditor.anonymousHint')}
            value={anonymous}
            onChange={setAnonymous}
          />
          <FormSwitch
            control={control}
            name="liveResults"
            label={t('pollEditor.liveResults')}
            hint={t('pollEditor.liveResultsHint')}
          />
        </RowGroup>
      )}
      {anonymous && liveResults && !paperBallots && (
        <Notice icon="alert-outline" tone="amber" message={t('ballots.anonymousLiveNotice')} />
      )}
      <AdvancedRules form={form} poll={poll} />
    </>
  );
}
