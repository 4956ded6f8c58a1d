import { useTranslation } from 'react-i18next';
import { TextField } from '../../../../components/inputs/TextField';
import { SIGNED_DECIMAL_KEYBOARD } from '../../../../constants/keyboards';
import { formatNumber } from '../../../../i18n/formatNumbers';
import { joinDetails } from '../../../../i18n/joinDetails';
import type { BallotProps } from '../definition';

export function EstimateBallot({
  poll: { config },
  draft,
  onChange,
}: BallotProps<'numeric_estimate'>) {
  const { t } = useTranslation();
  const { min = null, max = null, unit } = config;
  const range = joinDetails(
    min !== null && t('ballots.atLeast', { value: formatNumber(min) }),
    max !== null && t('ballots.atMost', { value: formatNumber(max) }),
  );

  return (
    <TextField
      label={t('ballots.yourEstimate')}
      hint={range || undefined}
      suffix={unit}
      keyboardType={min !== null && min >= 0 ? 'decimal-pad' : SIGNED_DECIMAL_KEYBOARD}
      value={draft.text}
      onChangeText={(text) => onChange({ text })}
    />
  );
}
