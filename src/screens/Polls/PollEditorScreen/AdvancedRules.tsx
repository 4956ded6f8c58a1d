import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useGetElectorateSizesQuery } from '../../../api/elections';
import { FormDateTimeField, FormSwitch, FormTextField } from '../../../components/forms/FormFields';
import { MoreOptions } from '../../../components/forms/MoreOptions';
import { RowGroup } from '../../../components/layout/Card';
import { AddTranslationRow } from '../../../components/translations/AddTranslationRow';
import { buildNewPollValues, type PollValues } from '../editor/pollValues';
import { getKindDefinition } from '../kinds';
import { ElectorateField } from './ElectorateField';
import { QuorumField } from './QuorumField';
import type { SteppedFormProps } from './stepProps';

const ADVANCED_FIELD_NAMES: (keyof PollValues)[] = [
  'seatCount',
  'electorate',
  'threshold',
  'thresholdBase',
  'quorumPercent',
  'quorumCount',
  'paperBallots',
  'opensLater',
];

function hasAdvancedRules(values: PollValues): boolean {
  const defaultValues = buildNewPollValues(values.communityId);
  return (
    ADVANCED_FIELD_NAMES.some((name) => values[name] !== defaultValues[name]) ||
    values.options.some(({ description }) => description)
  );
}

export function AdvancedRules({ form: { control, getValues }, poll }: SteppedFormProps) {
  const { t } = useTranslation();
  const [communityId, kind, electorate, opensLater] = useWatch({
    control,
    name: ['communityId', 'kind', 'electorate', 'opensLater'],
  });
  const { errors } = useFormState({ control });
  const sizes = useGetElectorateSizesQuery(communityId).currentData;
  const { editor, seats } = getKindDefinition(kind);
  const { RuleFields, options } = editor;
  const isOpen = poll?.status === 'open';
  const isInMeeting = Boolean(getValues('agendaItemId'));

  return (
    <MoreOptions
      isInUse={hasAdvancedRules(getValues())}
      hasError={Boolean(
        errors.seatCount ??
        errors.options ??
        errors.quorumPercent ??
        errors.quorumCount ??
        errors.opensAt,
      )}
    >
      {seats && (
        <FormTextField
          control={control}
          name="seatCount"
          label={t('seats.field')}
          hint={t('seats.fieldHint')}
          inputMode="numeric"
        />
      )}
      {!isOpen && !isInMeeting && <ElectorateField control={control} sizes={sizes} />}
      {!isInMeeting && (
        <QuorumField
          control={control}
          eligibleCount={isOpen ? poll.eligibleCount : sizes?.[electorate]}
        />
      )}
      {RuleFields && <RuleFields control={control} />}
      {!isOpen && (
        <RowGroup>
          <FormSwitch
            control={control}
            name="paperBallots"
            label={t('paperBallots.title')}
            hint={t('paperBallots.editorHint')}
          />
          {!isInMeeting && (
            <FormSwitch
              control={control}
              name="opensLater"
              label={t('pollEditor.opensLater')}
              hint={t('pollEditor.opensLaterHint')}
            />
          )}
        </RowGroup>
      )}
      {opensLater && (
        <FormDateTimeField
          control={control}
          name="opensAt"
          mode="datetime"
          label={t('pollEditor.opensAt')}
        />
      )}
      <AddTranslationRow />
      {options.AdvancedFields && <options.AdvancedFields control={control} />}
    </MoreOptions>
  );
}
