import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSetCoverMutation } from '../../api/identity';
import { CommunityLoader } from '../../components/content/CommunityLoader';
import { CoverImage } from '../../components/covers/CoverImage';
import { CoverPicker } from '../../components/covers/CoverPicker';
import { EditorScreen } from '../../components/forms/EditorScreen';
import { RowGroup } from '../../components/layout/Card';
import type { CommunityTabProps, ScreenProps } from '../../constants/routes';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommunityCover, useCoverUpload } from '../../hooks/useCovers';
import { useDraftForm } from '../../hooks/useDraftForm';
import { COVER_SCHEMA } from '../../utils/covers';
import { closeScreen } from '../../utils/navigation';

const SCHEMA = z.object({ cover: COVER_SCHEMA });

function CoverEditor({ community }: CommunityTabProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const uploadCover = useCoverUpload();
  const [setCover] = useSetCoverMutation();
  const form = useDraftForm({
    draftKey: `cover:${community.id}`,
    schema: SCHEMA,
    defaultValues: { cover: useCommunityCover(community) },
    async onSubmit({ cover }) {
      // A photo on the server is the present cover, and may belong to a parent community.
      if (cover.scene || cover.isLocal) {
        const request = await uploadCover(cover, community.id);
        await setCover({ communityId: community.id, ...request }).unwrap();
      }
      closeScreen(navigation);
    },
  });
  const { value, onChange } = useController({ control: form.control, name: 'cover' }).field;

  return (
    <EditorScreen title={t('covers.choose')} submitLabel={t('common.save')} form={form}>
      <RowGroup>
        <CoverImage cover={value} />
      </RowGroup>
      <CoverPicker value={value} onChange={onChange} />
    </EditorScreen>
  );
}

export function CoverEditorScreen({ route }: ScreenProps<'CoverEditor'>) {
  return (
    <CommunityLoader communityId={route.params.communityId}>
      {(community) => <CoverEditor community={community} />}
    </CommunityLoader>
  );
}
