import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../hooks/useStore';
import { formatPercent } from '../../i18n/formatNumbers';
import { joinDetails } from '../../i18n/joinDetails';
import { selectUnfinishedUploads, selectUploadProgress, type Upload } from '../../reducers/uploads';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { Touchable } from '../buttons/Touchable';
import { UploadRow } from '../content/UploadRow';
import { RowGroup } from '../layout/Card';
import { BottomSheet } from '../overlays/BottomSheet';
import { Notice } from './Notice';

function UploadSummary({ uploads }: { uploads: Upload[] }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const progress = useAppSelector(selectUploadProgress);
  const failedCount = uploads.filter(({ failureCode }) => failureCode).length;
  const activeCount = uploads.length - failedCount;
  const message = joinDetails(
    failedCount > 0 && t('files.failedUploads', { count: failedCount }),
    activeCount > 0 && t('files.activeUploads', { count: activeCount }),
    progress && uploads.some(({ id }) => id === progress.id) && formatPercent(progress.share),
  );

  return (
    <>
      <Touchable style={styles.banner} onPress={() => setIsSheetOpen(true)}>
        <Notice
          hasChevron
          icon={failedCount > 0 ? 'alert-outline' : 'tray-arrow-up'}
          tone={failedCount > 0 ? 'red' : 'primary'}
          message={message}
        />
      </Touchable>
      {isSheetOpen && (
        <BottomSheet title={t('files.uploads')} onClose={() => setIsSheetOpen(false)}>
          <RowGroup>
            {uploads.map((upload) => (
              <UploadRow key={upload.id} upload={upload} />
            ))}
          </RowGroup>
        </BottomSheet>
      )}
    </>
  );
}

export function UploadBanner() {
  const uploads = useAppSelector(selectUnfinishedUploads);
  return uploads.length === 0 ? null : <UploadSummary uploads={uploads} />;
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
});
