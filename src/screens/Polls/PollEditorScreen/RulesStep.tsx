import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { PassThreshold } from '../../../api/schema';
import {
  FormDateTimeField,
  FormScopeField,
  FormSwitch,
  FormTextField,
} from '../../../components/forms/FormFields';
import { SelectField } from '../../../components/inputs/SelectField';
import { SwitchRow } from '../../../components/inputs/SwitchRow';
import { RowGroup } from '../../../components/layout/Card';
import { Notice } from '../../../components/states/Notice';
import type { PollStepProps } from './SteppedForm';

const THRESHOLDS: PassThreshold[] = ['majority', 'two_thirds', 'three_quarters'];

export function RulesStep({ form: { control, setValue }, poll }: PollStepProps) {
  const { t } = useTranslation();
  const [communityId, kind, anonymous, liveResults, opensLater, threshold] = useWatch({
    control,
    name: ['communityId', 'kind', 'anonymous', 'liveResults', 'opensLater', 'threshold'],
  });
  const thresholdChoices = THRESHOLDS.map((value) => ({
    value,
    label: t(`pollEditor.thresholds.${value}`),
  }));

  function setAnonymous(isAnonymous: boolean) {
    setValue('anonymous', isAnonymous);
    if (isAnonymous) setValue('liveResults', false);
  }

  return (
    <>
      {!poll && (
        <FormScopeField
          control={control}
          name="communityId"
          communityId={communityId}
          requiredRole="organizer"
        />
      )}
      <FormDateTimeField
        control={control}
        name="closesAt"
        mode="datetime"
        label={t('pollEditor.closesAt')}
      />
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
        {poll?.status !== 'open' && (
          <FormSwitch
            control={control}
            name="opensLater"
            label={t('pollEditor.opensLater')}
            hint={t('pollEditor.opensLaterHint')}
          />
        )}
      </RowGroup>
      {anonymous && liveResults && (
        <Notice icon="alert-outline" tone="amber" message={t('ballots.anonymousLiveNotice')} />
      )}
      {opensLater && (
        <FormDateTimeField
          control={control}
          name="opensAt"
          mode="datetime"
          label={t('pollEditor.opensAt')}
        />
      )}
      {(kind === 'yes_no' || kind === 'yes_no_abstain') && (
        <SelectField
          icon="gavel"
          label={t('pollEditor.threshold')}
          choices={thresholdChoices}
          value={threshold}
          onChange={(value) => setValue('threshold', value)}
        />
      )}
      <FormTextField
        control={control}
        name="quorumPercent"
        label={t('pollEditor.quorum')}
        hint={t('pollEditor.quorumHint')}
        suffix="%"
        inputMode="numeric"
      />
    </>
  );
}
