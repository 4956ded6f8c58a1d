import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../../components/forms/FormFields';
import type { PollFieldsProps } from '../../editor/pollValues';

export function MaxChoicesField({ control }: PollFieldsProps) {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={control}
      name="maxChoices"
      label={t('pollEditor.maxChoices')}
      inputMode="numeric"
    />
  );
}
