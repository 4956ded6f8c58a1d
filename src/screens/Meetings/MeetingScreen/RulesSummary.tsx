import { useTranslation } from 'react-i18next';
import type { MeetingDetail } from '../../../api/schema';
import { IconTile } from '../../../components/graphics/Tile';
import { RowGroup } from '../../../components/layout/Card';
import { ListRow } from '../../../components/layout/ListRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { joinDetails } from '../../../i18n/joinDetails';
import { areRulesLocked } from '../agenda';

export function RulesSummary({ meeting }: { meeting: MeetingDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { quorumCount, maxProxiesPerHolder } = meeting;
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="scale-balance" tone="blue" />}
        title={t(`electorates.names.${meeting.electorate}`)}
        subtitle={joinDetails(
          quorumCount !== null && t('attendance.quorumRule', { quorumCount }),
          maxProxiesPerHolder !== null && t('proxies.limit', { limit: maxProxiesPerHolder }),
        )}
        onPress={
          meeting.canManage && !areRulesLocked(meeting)
            ? () => navigation.navigate('MeetingRules', { meetingId: meeting.id })
            : undefined
        }
      />
    </RowGroup>
  );
}
