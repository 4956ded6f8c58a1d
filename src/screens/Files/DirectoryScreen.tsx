import { useTranslation } from 'react-i18next';
import { CommunityLoader } from '../../components/content/CommunityLoader';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import type { ScreenProps } from '../../constants/routes';
import { FileListScreen } from './FileListScreen/FileListScreen';

/** A community's files, opened at the directory of a search result. */
export function DirectoryScreen({ route }: ScreenProps<'Directory'>) {
  const { t } = useTranslation();
  const { communityId, directoryId } = route.params;
  return (
    <CommunityLoader communityId={communityId}>
      {(community) => (
        <Screen header={<Header title={t('tabs.files')} />}>
          <FileListScreen community={community} initialDirectoryId={directoryId} />
        </Screen>
      )}
    </CommunityLoader>
  );
}
