import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../../components/forms/FormFields';
import { SIGNED_DECIMAL_KEYBOARD } from '../../../../constants/keyboards';
import type { PollFieldsProps } from '../../editor/pollValues';

export function EstimateFields({ control }: PollFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="unit"
        label={t('pollEditor.unit')}
        autoCapitalize="none"
      />
      <FormTextField
        control={control}
        name="minimum"
        label={t('pollEditor.minimum')}
        keyboardType={SIGNED_DECIMAL_KEYBOARD}
      />
      <FormTextField
        control={control}
        name="maximum"
        label={t('pollEditor.maximum')}
        keyboardType={SIGNED_DECIMAL_KEYBOARD}
      />
    </>
  );
}
