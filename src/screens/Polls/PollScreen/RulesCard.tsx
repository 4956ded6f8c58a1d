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

type Rule = { icon: IconName; text?: string | false | null };

/** The rules of a scheduled poll. Once it opens, the ballot and the turnout state them. */
export function RulesCard({ poll }: { poll: PollDetail }) {
  const { t } = useTranslation();
  const kind = getKindDefinition(poll.kind);
  const possibleRules: Rule[] = [
    {
      icon: 'flag-checkered',
      // A meeting's poll has no closing time until the chair closes it.
      text: !poll.meetingId && t('polls.closes', { date: formatDateTime(poll.closesAt) }),
    },
    { icon: kind.icon, text: kind.ballot.describeConfig?.(poll.config) },
    {
      icon: 'home-group',
      text: poll.electorate !== 'members' && t(`electorates.names.${poll.electorate}`),
    },
    { icon: 'account-group-outline', text: describeQuorum(poll) },
    {
      icon: 'file-document-edit-outline',
      text: poll.paperBallots && t('paperBallots.privacyNotice'),
    },
  ];
  const rules = possibleRules.filter((rule) => rule.text);
  if (rules.length === 0) return null;

  return (
    <Card>
      {rules.map(({ icon, text }) => (
        <Row key={icon} gap={10}>
          <Icon name={icon} color="neutral" size={20} />
          <AppText fill>{text}</AppText>
        </Row>
      ))}
    </Card>
  );
}
