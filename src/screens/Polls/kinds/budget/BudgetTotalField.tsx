import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../../components/forms/FormFields';
import type { PollFieldsProps } from '../../editor/pollValues';

export function BudgetTotalField({ control }: PollFieldsProps) {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={control}
      name="budgetTotal"
      label={t('pollEditor.budgetTotal')}
      inputMode="numeric"
    />
  );
}
