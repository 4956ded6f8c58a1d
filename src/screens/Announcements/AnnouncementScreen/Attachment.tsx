import { ActivityIndicator } from 'react-native-paper';
import type { FileMetadata } from '../../../api/schema';
import { FileTile } from '../../../components/content/FileTile';
import { ImagePreview } from '../../../components/content/ImagePreview';
import { Icon } from '../../../components/graphics/Icon';
import { RowGroup } from '../../../components/layout/Card';
import { ListRow } from '../../../components/layout/ListRow';
import { useFileDownload } from '../../../hooks/useDownloads';
import { formatFileSize } from '../../../i18n/formatNumbers';

export function Attachment({ file }: { file: FileMetadata }) {
  const { open } = useFileDownload(file.id);
  return (
    <>
      <ImagePreview file={file} />
      <RowGroup>
        <ListRow
          leading={<FileTile name={file.name} />}
          title={file.name}
          subtitle={formatFileSize(file.sizeBytes)}
          trailing={
            open.isBusy ? (
              <ActivityIndicator size={20} />
            ) : (
              <Icon name="tray-arrow-down" color="neutral" />
            )
          }
          onPress={open.run}
        />
      </RowGroup>
    </>
  );
}
