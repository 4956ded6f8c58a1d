import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FormDateTimeField,
  FormScopeField,
  FormSwitch,
  FormTextField,
} from '../../../components/forms/FormFields';
import { SwitchRow } from '../../../components/inputs/SwitchRow';
import { RowGroup } from '../../../components/layout/Card';
import { Notice } from '../../../components/states/Notice';
import { getKindDefinition } from '../kinds';
import type { PollStepProps } from './stepProps';

export function RulesStep({ form: { control, setValue }, poll }: PollStepProps) {
  const { t } = useTranslation();
  const [communityId, kind, anonymous, liveResults, opensLater] = useWatch({
    control,
    name: ['communityId', 'kind', 'anonymous', 'liveResults', 'opensLater'],
  });
  const { RuleFields } = getKindDefinition(kind).editor;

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
      {RuleFields && <RuleFields control={control} />}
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
