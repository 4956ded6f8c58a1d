import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Invite } from '../../../api/schema';
import { CommunityAvatar } from '../../../components/graphics/Avatar';
import { Badge } from '../../../components/graphics/Badge';
import { Card } from '../../../components/layout/Card';
import { Notice } from '../../../components/states/Notice';
import { AppText } from '../../../components/text/AppText';

export function InvitePreview({ invite }: { invite: Invite }) {
  const { t } = useTranslation();
  const isMember = invite.status === 'member';
  return (
    <>
      <Card style={styles.card}>
        <CommunityAvatar name={invite.name} size={64} />
        <AppText variant="headline" align="center">
          {invite.name}
        </AppText>
        {invite.description !== '' && (
          <AppText color="neutral" align="center">
            {invite.description}
          </AppText>
        )}
        <Badge icon="account-multiple" label={t('members.count', { count: invite.memberCount })} />
      </Card>
      {isMember && (
        <Notice icon="check-circle-outline" tone="green" message={t('join.alreadyMember')} />
      )}
      {!isMember && invite.requiresApproval && invite.rosterMatches.length === 0 && (
        <Notice icon="shield-check-outline" tone="blue" message={t('join.approvalNeeded')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: 24 },
});
