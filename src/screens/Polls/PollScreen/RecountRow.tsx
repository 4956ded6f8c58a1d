import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PollDetail } from '../../../api/schema';
import { IconTile } from '../../../components/graphics/Tile';
import { ListRow } from '../../../components/layout/ListRow';
import { ActionSheet } from '../../../components/overlays/ActionSheet';
import { useExport } from '../../../hooks/useExport';
import { getKindDefinition } from '../kinds';

export function RecountRow({ poll }: { poll: PollDetail }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const exportCsv = useExport(`/polls/${poll.id}/ballots.csv`, poll.question, 'csv');
  const exportBlt = useExport(`/polls/${poll.id}/ballots.blt`, poll.question, 'blt');
  const { hasBltExport } = getKindDefinition(poll.kind).result;
  return (
    <>
      <ListRow
        leading={<IconTile icon="shield-check-outline" tone="green" />}
        title={t('results.recount')}
        subtitle={t('results.downloadBallots', { count: poll.results?.ballotCount ?? 0 })}
        onPress={hasBltExport ? () => setIsOpen(true) : exportCsv.run}
      />
      {isOpen && (
        <ActionSheet
          title={t('results.recount')}
          actions={[
            { icon: 'table', label: t('pollRecord.csv'), onPress: exportCsv.run },
            { icon: 'calculator', label: t('pollRecord.blt'), onPress: exportBlt.run },
          ]}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
