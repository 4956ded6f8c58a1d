import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import type { PollDetail } from '../../../api/schema';
import { IconTile } from '../../../components/graphics/Tile';
import { ListRow } from '../../../components/layout/ListRow';
import { ActionSheet } from '../../../components/overlays/ActionSheet';
import { usePrint } from '../../../hooks/usePrint';

export function RecordRow({ poll }: { poll: PollDetail }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { menuActions, isBusy } = usePrint(`/polls/${poll.id}/print`, poll.question);
  const title = t('pollRecord.title');
  return (
    <>
      <ListRow
        leading={<IconTile icon="printer-outline" tone="green" />}
        title={title}
        subtitle={t('pollRecord.hint')}
        trailing={isBusy && <ActivityIndicator aria-label={t('states.loading')} size={20} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet title={title} actions={menuActions} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
