import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/forms/FormFields';
import { SegmentedControl } from '../../../components/inputs/SegmentedControl';
import { Notice } from '../../../components/states/Notice';
import { parseNonNegativeInteger } from '../../../utils/numbers';
import type { PollFieldsProps } from '../editor/pollValues';

type QuorumFieldProps = PollFieldsProps & { eligibleCount: number | undefined };

const QUORUM_FIELD_NAMES = ['quorumPercent', 'quorumCount'] as const;

export function QuorumField({ control, eligibleCount }: QuorumFieldProps) {
  const { t } = useTranslation();
  const { value: name, onChange } = useController({ control, name: 'quorumFieldName' }).field;
  const { value = 0 } = parseNonNegativeInteger(useWatch({ control, name }));
  const isPercent = name === 'quorumPercent';
  const requiredCount = isPercent ? Math.ceil((value * (eligibleCount ?? 0)) / 100) : value;

  return (
    <>
      <FormTextField
        key={name}
        control={control}
        name={name}
        label={t('pollEditor.quorum')}
        hint={
          requiredCount && eligibleCount
            ? t('quorum.preview', { requiredCount, eligibleCount })
            : t('pollEditor.quorumHint')
        }
        suffix={isPercent ? '%' : undefined}
        inputMode="numeric"
      />
      <SegmentedControl
        choices={QUORUM_FIELD_NAMES.map((fieldName) => ({
          value: fieldName,
          label: t(`quorum.units.${fieldName}`),
        }))}
        value={name}
        onChange={onChange}
      />
      {eligibleCount !== undefined && requiredCount > eligibleCount && (
        <Notice icon="alert-outline" tone="amber" message={t('quorum.unreachable')} />
      )}
    </>
  );
}
