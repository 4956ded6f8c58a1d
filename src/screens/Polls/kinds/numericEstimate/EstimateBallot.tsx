import { useTranslation } from 'react-i18next';
import { TextField } from '../../../../components/inputs/TextField';
import { SIGNED_DECIMAL_KEYBOARD } from '../../../../constants/keyboards';
import type { BallotProps } from '../definition';
import { formatRange } from './formatRange';

export function EstimateBallot({
  poll: { config },
  draft,
  onChange,
}: BallotProps<'numeric_estimate'>) {
  const { t } = useTranslation();
  const { min = null, unit } = config;

  return (
    <TextField
      label={t('ballots.yourEstimate')}
      hint={formatRange(config) || undefined}
      suffix={unit}
      keyboardType={min !== null && min >= 0 ? 'decimal-pad' : SIGNED_DECIMAL_KEYBOARD}
      value={draft.text}
      onChangeText={(text) => onChange({ text })}
    />
  );
}
