import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { Row } from '../../../components/layout/Flex';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useSpreadsheetPicker } from '../useSpreadsheetPicker';

export function RosterFooter({ communityId }: { communityId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const pickSpreadsheet = useSpreadsheetPicker((file) =>
    navigation.navigate('RosterImport', { communityId, file }),
  );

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
