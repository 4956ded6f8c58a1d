import { Divider } from 'react-native-paper';
import type { PollDetail } from '../../../api/schema';
import { Touchable } from '../../../components/buttons/Touchable';
import { Icon } from '../../../components/graphics/Icon';
import { IconTile } from '../../../components/graphics/Tile';
import { Column, Row } from '../../../components/layout/Flex';
import { AppText, Caption } from '../../../components/text/AppText';
import { UserText } from '../../../components/text/UserText';
import type { TonedIcon } from '../../../constants/icons';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { i18n } from '../../../i18n';
import { joinDetails } from '../../../i18n/joinDetails';
import { getKindDefinition } from '../../Polls/kinds';
import { listVerdicts } from '../../Polls/PollScreen/listVerdicts';
import { formatResultRow } from '../../Polls/results/resultRows';
import type { Verdict } from '../../Polls/results/verdicts';
import { describeCancellation } from '../../Polls/turnout';
import { describeVoteType } from '../agenda';

const VERDICT_ICONS: Record<Verdict['style'], TonedIcon> = {
  passed: { icon: 'check', tone: 'green' },
  failed: { icon: 'close', tone: 'red' },
  winner: { icon: 'trophy-outline', tone: 'primary' },
  summary: { icon: 'chart-bar', tone: 'primary' },
  undecided: { icon: 'minus', tone: 'neutral' },
};

function describeResult(poll: PollDetail): Verdict {
  const verdict = poll.results && listVerdicts(poll, poll.results)[0];
  if (verdict) return verdict;
  const title =
    poll.status === 'counting' ? i18n.t('paperCount.status') : describeCancellation(poll);
  return { style: 'undecided', title, detail: '' };
}

/** Each option gets its own line. Counts without options, such as a motion's, share one. */
function listCountLines(poll: PollDetail): string[] {
  const { results } = poll;
  if (!results?.ballotCount) return [];
  const rows = getKindDefinition(poll.kind).result.listRows(poll, results);
  if (poll.options.length > 0) {
    return rows.map(({ label, valueText }) => joinDetails(label, valueText));
  }
  return [joinDetails(...rows.map(formatResultRow))];
}

export function RecordedVote({ poll }: { poll: PollDetail }) {
  const navigation = useAppNavigation();
  const { style, title, detail } = describeResult(poll);
  const method = joinDetails(
    (style === 'passed' || style === 'failed') && detail,
    poll.meetingVote?.isShowOfHands && i18n.t('meetingVotes.showOfHands'),
  );
  const lines = [...listCountLines(poll), method].filter(Boolean);
  const voteType = describeVoteType({
    kind: poll.kind,
    motionId: poll.meetingVote?.motionId ?? null,
    isAmended: Boolean(poll.meetingVote?.previousWording),
  });

  return (
    <Touchable onPress={() => navigation.navigate('Poll', { pollId: poll.id })}>
      <Column gap={10}>
        <Divider />
        <Row>
          <IconTile {...VERDICT_ICONS[style]} />
          <AppText variant="label" fill>
            {style === 'winner' ? title : joinDetails(voteType, title)}
          </AppText>
          <Icon name="chevron-right" color="neutral" />
        </Row>
        <Column gap={2}>
          <UserText>{poll.question}</UserText>
          {lines.map((line) => (
            <Caption key={line}>{line}</Caption>
          ))}
        </Column>
      </Column>
    </Touchable>
  );
}
