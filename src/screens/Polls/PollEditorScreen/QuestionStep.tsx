import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormFormattedTextField } from '../../../components/forms/FormattedTextField';
import { FormTextField } from '../../../components/forms/FormFields';
import { Badge } from '../../../components/graphics/Badge';
import { Row } from '../../../components/layout/Flex';
import { getKindDefinition } from '../kinds';
import type { PollStepProps } from './stepProps';

export function QuestionStep({ form: { control } }: PollStepProps) {
  const { t } = useTranslation();
  const kind = useWatch({ control, name: 'kind' });
  const { icon, editor } = getKindDefinition(kind);
  const { isStatement, options, ConfigFields } = editor;

  return (
    <>
      <Row>
        <Badge icon={icon} label={t(`pollKinds.${kind}.name`)} />
      </Row>
      <FormTextField
        control={control}
        name="question"
        label={isStatement ? t('pollEditor.statement') : t('pollEditor.question')}
        placeholder={t(`editors.examples.questions.${kind}`)}
        autoFocusIfEmpty
      />
      <options.Fields control={control} />
      {ConfigFields && <ConfigFields control={control} />}
      <FormFormattedTextField
        control={control}
        name="description"
        formatName="textFormat"
        label={t('common.optionalDescription')}
      />
    </>
  );
}
