import { randomUUID } from 'expo-crypto';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/forms/FormFields';
import { FieldFrame } from '../../../components/inputs/FieldFrame';
import { findDescriptionError, OptionDescriptionField } from './OptionDescriptionFields';
import { OptionList } from './OptionList';
import type { PollFieldsProps } from './pollValues';

export function OptionFields({ control }: PollFieldsProps) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'options' });
  return (
    <FieldFrame label={t('pollEditor.options')}>
      <OptionList
        keys={fields.map(({ id }) => id)}
        renderFields={(index, label) => (
          <>
            <FormTextField
              isLabelHidden
              control={control}
              name={`options.${index}.label`}
              label={label}
            />
            {/* An invalid description blocks Next, so it must be correctable in this step. */}
            {Boolean(findDescriptionError(fields[index]?.description)) && (
              <OptionDescriptionField control={control} index={index} />
            )}
          </>
        )}
        onAdd={() => append({ label: '', description: '', translationKey: randomUUID() })}
        onRemove={remove}
      />
    </FieldFrame>
  );
}
