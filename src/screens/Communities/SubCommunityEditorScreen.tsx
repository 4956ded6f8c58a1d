import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EditorScreen } from '../../components/forms/EditorScreen';
import { SelectField } from '../../components/inputs/SelectField';
import type { ScreenProps } from '../../constants/routes';
import { useCommunityTree, useFormatCommunityName } from '../../hooks/useCommunities';
import { useCreateForm } from '../../hooks/useCreateForm';
import { replaceScreen } from '../../utils/navigation';
import { CommunityFields } from './CommunityFields';
import { NEW_COMMUNITY_VALUES } from './communityForm';
import { useCommunityResource } from './useCommunityResource';

export function SubCommunityEditorScreen({ route, navigation }: ScreenProps<'SubCommunityEditor'>) {
  const { t } = useTranslation();
  const { communityId } = route.params;
  const formatName = useFormatCommunityName();
  const parentChoices = useCommunityTree(communityId)
    .filter(({ canAddSubCommunity }) => canAddSubCommunity)
    .map((parent) => ({ value: parent.id, label: formatName(parent) }));
  const form = useCreateForm({
    draftKey: `subCommunity:${communityId}`,
    resource: useCommunityResource(),
    defaultValues: { ...NEW_COMMUNITY_VALUES, parentId: communityId },
    onCreated: ({ id, parentId }) =>
      replaceScreen(navigation, 'AddMembers', {
        communityId: id,
        parentId: parentId ?? communityId,
      }),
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
