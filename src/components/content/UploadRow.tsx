import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { formatPercent } from '../../i18n/formatNumbers';
import {
  selectUploadProgress,
  type Upload,
  uploadRemoved,
  uploadRetried,
} from '../../reducers/uploads';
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

export function UploadRow({ upload: { id, file, failureCode } }: { upload: Upload }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const progress = useAppSelector(selectUploadProgress);
  const share = progress?.id === id ? progress.share : 0;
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
        <IconButton
          icon="close"
          label={t('files.cancelUpload')}
          onPress={() => dispatch(uploadRemoved(id))}
        />
      }
    >
      {failureCode ? (
        <FieldError message={describeFailure(failureCode)} />
      ) : (
        <Row>
          <Column fill>
            <ProgressBar share={share} />
          </Column>
          <Caption>{formatPercent(share)}</Caption>
        </Row>
      )}
      {canRetry && (
        <TextLink label={t('common.retry')} onPress={() => dispatch(uploadRetried(id))} />
      )}
    </ListRow>
  );
}
