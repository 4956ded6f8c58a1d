import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/forms/FormFields';
import { Badge } from '../../../components/graphics/Badge';
import { Row } from '../../../components/layout/Flex';
import { POLL_KIND_ICONS } from '../../../constants/icons';
import { SIGNED_DECIMAL_KEYBOARD } from '../../../constants/keyboards';
import { OptionFields } from './OptionFields';
import { hasOptionLabels } from './pollValues';
import { SlotFields } from './SlotFields';
import type { PollStepProps } from './SteppedForm';

export function QuestionStep({ form: { control } }: PollStepProps) {
  const { t } = useTranslation();
  const kind = useWatch({ control, name: 'kind' });

  return (
    <>
      <Row>
        <Badge icon={POLL_KIND_ICONS[kind]} label={t(`pollKinds.${kind}.name`)} />
      </Row>
      <FormTextField
        control={control}
        name="question"
        label={kind === 'likert' ? t('pollEditor.statement') : t('pollEditor.question')}
        autoFocusIfEmpty
      />
      {hasOptionLabels(kind) && <OptionFields control={control} />}
      {kind === 'date' && <SlotFields control={control} />}
      {kind === 'multiple_choice' && (
        <FormTextField
          control={control}
          name="maxChoices"
          label={t('pollEditor.maxChoices')}
          inputMode="numeric"
        />
      )}
      {kind === 'budget' && (
        <FormTextField
          control={control}
          name="budgetTotal"
          label={t('pollEditor.budgetTotal')}
          inputMode="numeric"
        />
      )}
      {kind === 'numeric_estimate' && (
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
      )}
      <FormTextField
        control={control}
        name="description"
        label={t('common.optionalDescription')}
        multiline
      />
    </>
  );
}
