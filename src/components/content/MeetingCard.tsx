import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import type { MeetingSummary } from '../../api/schema';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommunityLabel } from '../../hooks/useCommunities';
import { useColors } from '../../theme/themes';
import { ButtonFace } from '../buttons/Button';
import { Badge } from '../graphics/Badge';
import { Card } from '../layout/Card';
import { SpreadRow } from '../layout/Flex';
import { Caption } from '../text/AppText';
import { UserText } from '../text/UserText';

export function LiveBadge() {
  const { t } = useTranslation();
  return <Badge tone="red" icon="access-point" label={t('meetings.live')} />;
}

export function BrandCard({ onPress, children }: PropsWithChildren<{ onPress?(): void }>) {
  const { brand } = useColors();
  return (
    <Card gap={10} style={{ backgroundColor: brand, borderColor: brand }} onPress={onPress}>
      {children}
    </Card>
  );
}

/** Leads to a meeting in progress. */
export function MeetingCard({ meeting }: { meeting: MeetingSummary }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const communityLabel = useCommunityLabel(meeting.communityId);
  return (
    <BrandCard onPress={() => navigation.navigate('Meeting', { meetingId: meeting.id })}>
      <SpreadRow>
        <LiveBadge />
        <Caption color="onBrandSecondary">{communityLabel}</Caption>
      </SpreadRow>
      <UserText variant="headline" color="onBrand">
        {meeting.title}
      </UserText>
      <ButtonFace isCompact variant="highlight" label={t('meetings.open')} />
    </BrandCard>
  );
}
