import { useTranslation } from 'react-i18next';
import type { PollDetail } from '../../../api/schema';
import { Icon } from '../../../components/graphics/Icon';
import { Card } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Flex';
import { AppText } from '../../../components/text/AppText';
import type { IconName } from '../../../constants/icons';
import { formatDateTime } from '../../../i18n/formatDates';
import { getKindDefinition } from '../kinds';
import { describeQuorum } from '../turnout';

function RuleRow({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row gap={10}>
      <Icon name={icon} color="neutral" size={20} />
      <AppText fill>{text}</AppText>
    </Row>
  );
}

/** The rules of a scheduled poll. Once it opens, the ballot and the turnout state them. */
export function RulesCard({ poll }: { poll: PollDetail }) {
  const { t } = useTranslation();
  const quorumRule = describeQuorum(poll);
  const { icon, ballot } = getKindDefinition(poll.kind);
  return (
    <Card>
      <RuleRow
        icon="flag-checkered"
        text={t('polls.closes', { date: formatDateTime(poll.closesAt) })}
      />
      {ballot.describeConfig && <RuleRow icon={icon} text={ballot.describeConfig(poll.config)} />}
      {poll.electorate !== 'members' && (
        <RuleRow icon="home-group" text={t(`electorates.names.${poll.electorate}`)} />
      )}
      {quorumRule && <RuleRow icon="account-group-outline" text={quorumRule} />}
      {poll.paperBallots && (
        <RuleRow icon="file-document-edit-outline" text={t('paperBallots.privacyNotice')} />
      )}
    </Card>
  );
}
