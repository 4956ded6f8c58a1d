import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { Row } from '../../../components/layout/Flex';
import { useAdapters } from '../../../context/AdaptersContext';
import { useAction } from '../../../hooks/useAction';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

export function RosterFooter({ communityId }: { communityId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { filePicker } = useAdapters();
  const pickSpreadsheet = useAction(async () => {
    const [file] = await filePicker.pickDocuments({ multiple: false });
    if (file) navigation.navigate('RosterImport', { communityId, file });
  });

  return (
    <Row wrap gap={8}>
      <Button
        fill
        variant="tonal"
        icon="table-arrow-up"
        label={t('roster.import')}
        isBusy={pickSpreadsheet.isBusy}
        onPress={pickSpreadsheet.run}
      />
      <Button
        fill
        icon="plus"
        label={t('roster.add')}
        onPress={() => navigation.navigate('RosterEntryEditor', { communityId })}
      />
    </Row>
  );
}
