import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSwitch, FormTextField } from '../../../components/forms/FormFields';
import { SelectField } from '../../../components/inputs/SelectField';
import { RowGroup } from '../../../components/layout/Card';
import { useCommunityTree, useFormatCommunityName } from '../../../hooks/useCommunities';
import { LANGUAGE_NAMES, LANGUAGES } from '../../../i18n/languages';
import type { EntryValues } from './useEntryResource';

const LANGUAGE_CHOICES = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

type EntryFieldsProps = { control: Control<EntryValues>; communityId: string };

export function EntryFields({ control, communityId }: EntryFieldsProps) {
  const { t } = useTranslation();
  const formatName = useFormatCommunityName();
  const { value: language, onChange: selectLanguage } = useController({
    control,
    name: 'language',
  }).field;
  const { value: subCommunityId, onChange: selectSubCommunity } = useController({
    control,
    name: 'subCommunityId',
  }).field;
  const subCommunityChoices = useCommunityTree(communityId)
    .filter(({ id, parentId, isArchived }) => parentId && (!isArchived || id === subCommunityId))
    .map((community) => ({ value: community.id, label: formatName(community) }));
  const emptyChoice = { value: null, label: t('roster.notSet') };

  return (
    <>
      <FormTextField
        autoFocusIfEmpty
        control={control}
        name="displayName"
        label={t('rosterFields.display_name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="household"
        label={t('roster.optionalHousehold')}
        hint={t('roster.householdHint')}
        autoCorrect={false}
      />
      {subCommunityChoices.length > 0 && (
        <SelectField
          icon="file-tree-outline"
          label={t('rosterFields.sub_community')}
          hint={t('roster.subCommunityHint')}
          choices={[emptyChoice, ...subCommunityChoices]}
          value={subCommunityId}
          onChange={selectSubCommunity}
        />
      )}
      <FormTextField
        control={control}
        name="email"
        label={t('roster.optionalEmail')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <SelectField
        icon="translate"
        label={t('rosterFields.language')}
        choices={[emptyChoice, ...LANGUAGE_CHOICES]}
        value={language}
        onChange={selectLanguage}
      />
      <RowGroup>
        <FormSwitch control={control} name="isVoting" label={t('roster.canVote')} />
      </RowGroup>
    </>
  );
}
