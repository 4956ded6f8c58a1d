import { ActivityIndicator } from 'react-native-paper';
import type { FileMetadata } from '../../api/schema';
import { useFileDownload } from '../../hooks/useFileDownload';
import { formatFileSize } from '../../i18n/formatNumbers';
import { Icon } from '../graphics/Icon';
import { RowGroup } from '../layout/Card';
import { ListRow } from '../layout/ListRow';
import { FileTile } from './FileTile';
import { ImagePreview } from './ImagePreview';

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
