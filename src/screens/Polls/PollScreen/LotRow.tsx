import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PollDetail, PollLot } from '../../../api/schema';
import { IconTile } from '../../../components/graphics/Tile';
import { ListRow } from '../../../components/layout/ListRow';
import { LotSheet } from './LotSheet';

export function LotRow({ poll, lot }: { poll: PollDetail; lot: PollLot }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconTile icon="dice-5-outline" tone="amber" />}
        title={t('lots.title')}
        subtitle={t('lots.subtitle')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <LotSheet poll={poll} lot={lot} onClose={() => setIsOpen(false)} />}
    </>
  );
}
