import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetFileQuery, useMarkFilesSeenMutation } from '../../api/files';
import { Button } from '../../components/buttons/Button';
import { FileTile } from '../../components/content/FileTile';
import { HiddenContentNotice } from '../../components/content/HiddenContentNotice';
import { ImagePreview } from '../../components/content/ImagePreview';
import { PersonRow } from '../../components/content/PersonRow';
import { IconTile } from '../../components/graphics/Tile';
import { RowGroup } from '../../components/layout/Card';
import { Column, Row } from '../../components/layout/Flex';
import { Header } from '../../components/layout/Header';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { FallbackScreen } from '../../components/states/QueryFallback';
import { AppText, Caption } from '../../components/text/AppText';
import type { ScreenProps } from '../../constants/routes';
import { useCommunityLabel } from '../../hooks/useCommunities';
import { useFileDownload } from '../../hooks/useFileDownload';
import { formatDateTime } from '../../i18n/formatDates';
import { formatFileSize } from '../../i18n/formatNumbers';
import { closeScreen } from '../../utils/navigation';
import { FileMenu } from './FileMenu';

function DownloadButtons({ fileId }: { fileId: string }) {
  const { t } = useTranslation();
  const { open, share, canOpenInViewer } = useFileDownload(fileId);
  return (
    <Row wrap gap={8}>
      {canOpenInViewer && (
        <Button
          fill
          icon="open-in-new"
          label={t('sharing.open')}
          isBusy={open.isBusy}
          onPress={open.run}
        />
      )}
      <Button
        fill
        variant={canOpenInViewer ? 'tonal' : 'filled'}
        icon="tray-arrow-down"
        label={t('files.download')}
        isBusy={share.isBusy}
        onPress={share.run}
      />
    </Row>
  );
}

export function FileScreen({ route, navigation }: ScreenProps<'File'>) {
  const { t } = useTranslation();
  const { fileId } = route.params;
  const query = useGetFileQuery(fileId);
  const file = query.currentData;
  const communityLabel = useCommunityLabel(file?.communityId);
  const [markSeen] = useMarkFilesSeenMutation();

  useEffect(() => {
    void markSeen({ fileIds: [fileId] });
  }, [fileId, markSeen]);

  if (!file) return <FallbackScreen title={t('contentTypes.file')} query={query} />;
  return (
    <Screen
      header={
        <Header title={t('contentTypes.file')}>
          <FileMenu file={file} onDeleted={() => closeScreen(navigation)} />
        </Header>
      }
      footer={<DownloadButtons fileId={fileId} />}
    >
      <ScrollBody onRefresh={query.refetch}>
        {file.isHidden && <HiddenContentNotice targetId={file.id} isOwn={file.isOwn} />}
        <Row>
          <FileTile name={file.name} />
          <Column gap={0} fill>
            <AppText variant="headline">{file.name}</AppText>
            <Caption>{formatFileSize(file.sizeBytes)}</Caption>
          </Column>
        </Row>
        <ImagePreview file={file} />
        <RowGroup>
          <PersonRow
            user={file.uploader}
            subtitle={t('files.uploadedAt', { date: formatDateTime(file.createdAt) })}
          />
          <ListRow
            leading={<IconTile icon="folder" tone="amber" />}
            title={file.directoryPath?.slice(1) || t('tabs.files')}
            subtitle={communityLabel}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
