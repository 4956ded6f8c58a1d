import { useTranslation } from 'react-i18next';
import type { Upload } from '../../hooks/useUploads';
import { formatPercent } from '../../i18n/formatNumbers';
import { describeFailure, type FailureCode } from '../../utils/errors';
import { IconButton } from '../buttons/IconButton';
import { TextLink } from '../buttons/TextLink';
import { ProgressBar } from '../graphics/ProgressBar';
import { IconTile } from '../graphics/Tile';
import { FieldError } from '../inputs/FieldFrame';
import { Column, Row } from '../layout/Flex';
import { ListRow } from '../layout/ListRow';
import { Caption } from '../text/AppText';

const PERMANENT_FAILURE_CODES: FailureCode[] = [
  'file_too_large',
  'request_too_large',
  'executable_file',
];

type UploadRowProps = {
  upload: Upload;
  onRetry(upload: Upload): void;
  onCancel(upload: Upload): void;
};

export function UploadRow({ upload, onRetry, onCancel }: UploadRowProps) {
  const { t } = useTranslation();
  const { file, failureCode, progress } = upload;
  const canRetry = failureCode !== undefined && !PERMANENT_FAILURE_CODES.includes(failureCode);

  return (
    <ListRow
      title={file.name}
      leading={
        failureCode ? (
          <IconTile icon="alert-outline" tone="red" />
        ) : (
          <IconTile icon="tray-arrow-up" tone="primary" />
        )
      }
      accessory={
        <IconButton icon="close" label={t('files.cancelUpload')} onPress={() => onCancel(upload)} />
      }
    >
      {failureCode ? (
        <FieldError message={describeFailure(failureCode)} />
      ) : (
        <Row>
          <Column fill>
            <ProgressBar share={progress} />
          </Column>
          <Caption>{formatPercent(Math.floor(progress * 100) / 100)}</Caption>
        </Row>
      )}
      {canRetry && <TextLink label={t('common.retry')} onPress={() => onRetry(upload)} />}
    </ListRow>
  );
}
