import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PollDetail } from '../../../api/schema';
import { IconTile } from '../../../components/graphics/Tile';
import { RowGroup } from '../../../components/layout/Card';
import { ListRow } from '../../../components/layout/ListRow';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { AppText } from '../../../components/text/AppText';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useExport } from '../../../hooks/useDownloads';
import { LotRow } from './LotRow';

/** Lets any member check the count: who voted for what, the ballots, the method and the lots. */
export function CountLinks({ poll }: { poll: PollDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isMethodOpen, setIsMethodOpen] = useState(false);
  const exportBallots = useExport(`/polls/${poll.id}/ballots.csv`, poll.question, 'csv');
  const hasVisibleBallots = Boolean(poll.results?.ballotCount);
  const method = t(`pollKinds.${poll.kind}.method`);

  return (
    <>
      <RowGroup>
        {hasVisibleBallots && !poll.anonymous && (
          <ListRow
            leading={<IconTile icon="account-check-outline" tone="primary" />}
            title={t('results.votes')}
            onPress={() => navigation.navigate('PollVotes', { pollId: poll.id })}
          />
        )}
        {hasVisibleBallots && poll.status === 'closed' && (
          <ListRow
            leading={<IconTile icon="shield-check-outline" tone="green" />}
            title={t('results.recount')}
            subtitle={t('results.downloadBallots', { count: poll.results?.ballotCount })}
            onPress={exportBallots.run}
          />
        )}
        <ListRow
          leading={<IconTile icon="scale-balance" tone="blue" />}
          title={method}
          subtitle={t('results.howItWorks')}
          onPress={() => setIsMethodOpen(true)}
        />
        {poll.lot && <LotRow poll={poll} lot={poll.lot} />}
      </RowGroup>
      {isMethodOpen && (
        <BottomSheet title={method} onClose={() => setIsMethodOpen(false)}>
          <AppText variant="paragraph">{t(`pollKinds.${poll.kind}.explanation`)}</AppText>
        </BottomSheet>
      )}
    </>
  );
}
