import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PollDetail } from '../../../api/schema';
import { IconTile } from '../../../components/graphics/Tile';
import { RowGroup } from '../../../components/layout/Card';
import { ListRow } from '../../../components/layout/ListRow';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { AppText } from '../../../components/text/AppText';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { describeMethod } from './describeMethod';
import { LotRow } from './LotRow';
import { OptionDescriptionsRow } from './OptionDescriptionsRow';
import { RecordRow } from './RecordRow';
import { RecountRow } from './RecountRow';

/** Lets any member check the count: who voted for what, the ballots, the method and the lots. */
export function CountLinks({ poll }: { poll: PollDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isMethodOpen, setIsMethodOpen] = useState(false);
  const describedOptions = poll.options.filter(({ description }) => description);
  const hasVisibleBallots = Boolean(poll.results?.ballotCount) && !poll.meetingVote?.isShowOfHands;
  const method = describeMethod(poll);

  return (
    <>
      <RowGroup>
        {describedOptions.length > 0 && <OptionDescriptionsRow options={describedOptions} />}
        {hasVisibleBallots && !poll.anonymous && (
          <ListRow
            leading={<IconTile icon="account-check-outline" tone="primary" />}
            title={t('results.votes')}
            onPress={() => navigation.navigate('PollVotes', { pollId: poll.id })}
          />
        )}
        {poll.status === 'closed' && <RecordRow poll={poll} />}
        {hasVisibleBallots && poll.status === 'closed' && <RecountRow poll={poll} />}
        <ListRow
          leading={<IconTile icon="scale-balance" tone="blue" />}
          title={method.name}
          subtitle={t('results.howItWorks')}
          onPress={() => setIsMethodOpen(true)}
        />
        {poll.lot && <LotRow poll={poll} lot={poll.lot} />}
      </RowGroup>
      {isMethodOpen && (
        <BottomSheet title={method.name} onClose={() => setIsMethodOpen(false)}>
          <AppText variant="paragraph">{method.explanation}</AppText>
        </BottomSheet>
      )}
    </>
  );
}
