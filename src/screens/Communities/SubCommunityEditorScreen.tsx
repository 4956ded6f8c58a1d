import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCreateSubCommunityMutation } from '../../api/communities';
import { EditorScreen } from '../../components/forms/EditorScreen';
import { SelectField } from '../../components/inputs/SelectField';
import type { ScreenProps } from '../../constants/routes';
import { useCommunityTree } from '../../hooks/useCommunities';
import { useDraftForm } from '../../hooks/useDraftForm';
import { replaceScreen } from '../../utils/navigation';
import { CommunityFields } from './CommunityFields';
import { COMMUNITY_SCHEMA, NEW_COMMUNITY_VALUES } from './communityForm';

export function SubCommunityEditorScreen({ route, navigation }: ScreenProps<'SubCommunityEditor'>) {
  const { t } = useTranslation();
  const { communityId } = route.params;
  const parentChoices = useCommunityTree(communityId)
    .filter(({ canAddSubCommunity }) => canAddSubCommunity)
    .map(({ id, name }) => ({ value: id, label: name }));
  const [createSubCommunity] = useCreateSubCommunityMutation();
  const form = useDraftForm({
    draftKey: `subCommunity:${communityId}`,
    schema: COMMUNITY_SCHEMA,
    defaultValues: { ...NEW_COMMUNITY_VALUES, parentId: communityId },
    async onSubmit({ name, description, isOpen, ...values }, id) {
      const parentId = values.parentId ?? communityId;
      await createSubCommunity({ id, parentId, name, description, isOpen }).unwrap();
      replaceScreen(navigation, 'AddMembers', { communityId: id, parentId });
    },
  });
  const { value: selectedParentId, onChange: selectParent } = useController({
    control: form.control,
    name: 'parentId',
  }).field;

  return (
    <EditorScreen
      title={t('communities.newSubCommunity')}
      submitLabel={t('common.create')}
      form={form}
    >
      <SelectField
        icon="file-tree-outline"
        label={t('communities.parent')}
        choices={parentChoices}
        value={selectedParentId}
        onChange={selectParent}
      />
      <CommunityFields control={form.control} />
    </EditorScreen>
  );
}
