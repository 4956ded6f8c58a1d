import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { PassThreshold } from '../../../../api/schema';
import { SelectField } from '../../../../components/inputs/SelectField';
import type { PollFieldsProps } from '../../editor/pollValues';

const THRESHOLDS: PassThreshold[] = ['majority', 'two_thirds', 'three_quarters'];

export function ThresholdField({ control }: PollFieldsProps) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'threshold' }).field;
  const choices = THRESHOLDS.map((threshold) => ({
    value: threshold,
    label: t(`pollEditor.thresholds.${threshold}`),
  }));
  return (
    <SelectField
      icon="gavel"
      label={t('pollEditor.threshold')}
      choices={choices}
      value={value}
      onChange={onChange}
    />
  );
}
