import { type PropsWithChildren, type ReactNode, useContext } from 'react';
import type { PollDetail } from '../../../api/schema';
import { DiscussionLink } from '../../../components/content/DiscussionLink';
import { Column, SpreadRow } from '../../../components/layout/Flex';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Caption } from '../../../components/text/AppText';
import { FormattedText } from '../../../components/text/FormattedText';
import { UserText } from '../../../components/text/UserText';
import { TranslationStatus } from '../../../components/translations/TranslationStatus';
import { useCommunityLabel } from '../../../hooks/useCommunities';
import { formatUserName } from '../../../i18n/formatNames';
import { joinDetails } from '../../../i18n/joinDetails';
import { PollBadges, PollDeadline } from '../PollBadges';
import { formatSeatCount } from '../seats/seatCount';
import { AddendumCard } from './AddendumCard';
import { canEditPoll } from './canEditPoll';
import { OriginalToggleContext } from './OriginalToggleContext';
import { PollMenu } from './PollMenu';
import { PreviousWording } from './PreviousWording';

type PollLayoutProps = PropsWithChildren<{
  poll: PollDetail;
  title: string;
  footer?: ReactNode;
  /** Shown above the question. */
  banner?: ReactNode;
  onRefresh?(): unknown;
}>;

export function PollLayout({ poll, title, footer, banner, onRefresh, children }: PollLayoutProps) {
  const originalToggle = useContext(OriginalToggleContext);
  const communityLabel = useCommunityLabel(poll.communityId);
  return (
    <Screen
      header={
        <Header title={title}>
          <PollMenu poll={poll} />
        </Header>
      }
      footer={footer}
    >
      <ScrollBody onRefresh={onRefresh}>
        {banner}
        <Column gap={8}>
          <PollBadges poll={poll} kindDetail={formatSeatCount(poll.config)} />
          <UserText variant="headline">{poll.question}</UserText>
          <SpreadRow>
            <Caption>{joinDetails(formatUserName(poll.author), communityLabel)}</Caption>
            <PollDeadline poll={poll} hasTime />
          </SpreadRow>
        </Column>
        {originalToggle && (
          <TranslationStatus
            item={{ ...poll, canManage: canEditPoll(poll) }}
            toggle={originalToggle}
          />
        )}
        {poll.description !== '' && (
          <FormattedText format={poll.textFormat}>{poll.description}</FormattedText>
        )}
        {poll.meetingVote && <PreviousWording meetingVote={poll.meetingVote} />}
        {poll.addenda.map((addendum) => (
          <AddendumCard key={addendum.id} addendum={addendum} />
        ))}
        {children}
        <DiscussionLink threadId={poll.threadId} replyCount={poll.replyCount} />
      </ScrollBody>
    </Screen>
  );
}
