import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../api/limits';
import { Button } from '../../../components/buttons/Button';
import { FormTextField } from '../../../components/forms/FormFields';
import { findLengthError } from '../../../utils/validation';
import type { PollFieldsProps } from './pollValues';

export function findDescriptionError(description = ''): string | undefined {
  return findLengthError(description, LIMITS.OptionContent.description);
}

export function OptionDescriptionField({ control, index }: PollFieldsProps & { index: number }) {
  const { t } = useTranslation();
  const name = useWatch({ control, name: `options.${index}.label` });
  return (
    <FormTextField
      control={control}
      name={`options.${index}.description`}
      label={t('optionDescriptions.label', { name })}
      multiline
    />
  );
}

export function OptionDescriptionFields({ control }: PollFieldsProps) {
  const { t } = useTranslation();
  const options = useWatch({ control, name: 'options' });
  const [isShown, setIsShown] = useState(options.some(({ description }) => description));

  if (isShown) {
    return options.map((_, index) => (
      <OptionDescriptionField key={index} control={control} index={index} />
    ));
  }
  return (
    <Button
      isCompact
      variant="tonal"
      icon="text-box-plus-outline"
      label={t('optionDescriptions.add')}
      onPress={() => setIsShown(true)}
    />
  );
}
