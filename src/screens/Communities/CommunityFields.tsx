import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Language } from '../../api/schema';
import { LANGUAGE_CHOICES } from '../../components/content/LanguageSheet';
import { FormSwitch, FormTextField } from '../../components/forms/FormFields';
import { SelectField } from '../../components/inputs/SelectField';
import { RowGroup } from '../../components/layout/Card';
import type { CommunityValues } from './communityForm';

export function CommunityFields({ control }: { control: Control<CommunityValues> }) {
  const { t } = useTranslation();
  const isRoot = useWatch({ control, name: 'parentId' }) === null;
  const requiresApproval = useWatch({ control, name: 'requiresApproval' });
  const { value: language, onChange: setLanguage } = useController({
    control,
    name: 'language',
  }).field;
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="description"
        label={t('common.optionalDescription')}
        multiline
      />
      {isRoot && (
        <SelectField<Language>
          icon="translate"
          label={t('communities.language')}
          choices={LANGUAGE_CHOICES}
          value={language}
          onChange={setLanguage}
        />
      )}
      <RowGroup>
        {isRoot ? (
          <FormSwitch
            control={control}
            name="requiresApproval"
            label={t('communities.requiresApproval')}
            hint={t('communities.requiresApprovalHint')}
          />
        ) : (
          <FormSwitch
            control={control}
            name="isOpen"
            label={t('communities.open')}
            hint={t('communities.openHint')}
          />
        )}
      </RowGroup>
      {isRoot && requiresApproval && (
        <FormTextField
          control={control}
          name="joinQuestion"
          label={t('communities.joinQuestion')}
          hint={t('communities.joinQuestionHint')}
        />
      )}
    </>
  );
}
