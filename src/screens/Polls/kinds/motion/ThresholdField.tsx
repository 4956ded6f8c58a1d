import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { PassThreshold, ThresholdBase } from '../../../../api/schema';
import { SelectField } from '../../../../components/inputs/SelectField';
import type { PollFieldsProps } from '../../editor/pollValues';

const THRESHOLDS: PassThreshold[] = ['majority', 'two_thirds', 'three_quarters'];
const THRESHOLD_BASES: ThresholdBase[] = ['votes_cast', 'eligible_voters'];

export function ThresholdField({ control }: PollFieldsProps) {
  const { t } = useTranslation();
  const { value: threshold, onChange: setThreshold } = useController({
    control,
    name: 'threshold',
  }).field;
  const { value: base, onChange: setBase } = useController({
    control,
    name: 'thresholdBase',
  }).field;
  return (
    <>
      <SelectField
        icon="gavel"
        label={t('pollEditor.threshold')}
        choices={THRESHOLDS.map((value) => ({ value, label: t(`pollEditor.thresholds.${value}`) }))}
        value={threshold}
        onChange={setThreshold}
      />
      <SelectField
        icon="chart-pie"
        label={t('thresholdBases.label')}
        choices={THRESHOLD_BASES.map((value) => ({
          value,
          label: t(`thresholdBases.names.${value}`),
        }))}
        value={base}
        onChange={setBase}
      />
    </>
  );
}
