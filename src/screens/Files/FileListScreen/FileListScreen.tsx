import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetFileStoreQuery, useListFilesInfiniteQuery } from '../../../api/files';
import { flattenPages } from '../../../api/paging';
import type { FileMetadata } from '../../../api/schema';
import { FileTile } from '../../../components/content/FileTile';
import { MuteNotice } from '../../../components/content/MuteNotice';
import { UploadRow } from '../../../components/content/UploadRow';
import { RowGroup } from '../../../components/layout/Card';
import { ListRow } from '../../../components/layout/ListRow';
import { EmptyState } from '../../../components/states/EmptyState';
import { PagedList } from '../../../components/states/PagedList';
import { QueryFallback } from '../../../components/states/QueryFallback';
import type { CommunityTabProps } from '../../../constants/routes';
import { useActiveMute } from '../../../hooks/useActiveMute';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useHardwareBack } from '../../../hooks/useHardwareBack';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { formatShortDate } from '../../../i18n/formatDates';
import { formatUserName } from '../../../i18n/formatNames';
import { formatFileSize } from '../../../i18n/formatNumbers';
import { joinDetails } from '../../../i18n/joinDetails';
import { selectUploads, uploadsQueued } from '../../../reducers/uploads';
import { FileMenu } from '../FileMenu';
import { ROOT_PATH } from '../paths';
import { DirectoryHeading } from './DirectoryHeading';
import { DirectoryRow } from './DirectoryRow';
import { MinutesRow } from './MinutesRow';
import { UploadButton } from './UploadButton';

function FileRow({ file }: { file: FileMetadata }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      leading={<FileTile name={file.name} />}
      title={file.name}
      subtitle={joinDetails(
        file.isHidden && t('moderation.hidden'),
        formatFileSize(file.sizeBytes),
        formatUserName(file.uploader),
        formatShortDate(file.createdAt),
      )}
      accessory={<FileMenu file={file} icon="dots-vertical" />}
      onPress={() => navigation.navigate('File', { fileId: file.id })}
    />
  );
}

type FileListScreenProps = CommunityTabProps & { initialDirectoryId?: string };

export function FileListScreen({ community, initialDirectoryId }: FileListScreenProps) {
  const { t } = useTranslation();
  const [directoryId, setDirectoryId] = useState(initialDirectoryId);
  const storeQuery = useGetFileStoreQuery(community.id);
  const directories = storeQuery.currentData?.directories ?? [];
  // Falls back to the root when someone else deletes the open directory.
  const directory = directories.find(({ id }) => id === directoryId);
  const location = { communityId: community.id, directoryPath: directory?.path ?? ROOT_PATH };
  const subdirectories = directories.filter(
    ({ parentPath }) => parentPath === location.directoryPath,
  );
  const query = useListFilesInfiniteQuery(location);
  const dispatch = useAppDispatch();
  const uploads = useAppSelector(selectUploads).filter(
    ({ draftKey, destination: { communityId, directoryId } }) =>
      !draftKey && communityId === community.id && directoryId === directory?.id,
  );
  const mute = useActiveMute(community.id);
  const canUpload = community.canUpload && !mute;
  const showsMinutes = !directory && Boolean(storeQuery.currentData?.minutesCount);
  const parent = directories.find(({ path }) => path === directory?.parentPath);
  const openParent = directory && (() => setDirectoryId(parent?.id));
  useHardwareBack(useIsFocused() ? openParent : undefined);

  const header = (
    <>
      <DirectoryHeading
        communityId={community.id}
        canCreate={canUpload}
        store={storeQuery.currentData}
        directory={directory}
        onOpenParent={openParent}
      />
      {community.canUpload && mute && <MuteNotice mute={mute} />}
      <RowGroup>
        {uploads.map((upload) => (
          <UploadRow key={upload.id} upload={upload} />
        ))}
      </RowGroup>
      {query.currentData && !storeQuery.currentData && (
        <QueryFallback query={storeQuery} skeleton="rows" />
      )}
      <RowGroup>
        {showsMinutes && <MinutesRow communityId={community.id} />}
        {subdirectories.map((subdirectory) => (
          <DirectoryRow
            key={subdirectory.id}
            communityId={community.id}
            directory={subdirectory}
            onOpen={() => setDirectoryId(subdirectory.id)}
          />
        ))}
      </RowGroup>
    </>
  );
  const emptyMessage = canUpload ? t('files.emptyUploader') : t('files.emptyMember');

  return (
    <>
      <PagedList
        layout="rows"
        query={{ ...query, refetch: () => Promise.all([query.refetch(), storeQuery.refetch()]) }}
        items={flattenPages(query.currentData)}
        getKey={(file) => file.id}
        renderItem={(file) => <FileRow file={file} />}
        header={header}
        empty={
          !storeQuery.currentData ||
          showsMinutes ||
          subdirectories.length + uploads.length > 0 ? null : (
            <EmptyState
              icon="folder"
              tone="plum"
              title={t('files.emptyTitle')}
              message={emptyMessage}
            />
          )
        }
      />
      {canUpload && (
        <UploadButton
          onPicked={(files) =>
            dispatch(uploadsQueued(files, { ...location, directoryId: directory?.id }))
          }
        />
      )}
    </>
  );
}
