import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { Touchable } from '../../../components/buttons/Touchable';
import { Row } from '../../../components/layout/Flex';
import { AppText, Caption } from '../../../components/text/AppText';
import type { CommunityTabProps } from '../../../constants/routes';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { RADIUS } from '../../../theme/metrics';
import { useColors } from '../../../theme/themes';
import { useInvitation } from '../useInvitation';

export function InviteCodeCard({ community }: CommunityTabProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useAppNavigation();
  const { groupedCode, expiryLabel, isExpired, share } = useInvitation(community);
  const openInvite = () => navigation.navigate('Invite', { communityId: community.id });

  return (
    <Row gap={0} style={[styles.card, { backgroundColor: colors.primaryContainer }]}>
      <Touchable style={styles.text} onPress={openInvite}>
        <Caption color={isExpired ? 'red' : 'primary'}>{expiryLabel}</Caption>
        <AppText variant="headline" color="primary" style={styles.code}>
          {groupedCode}
        </AppText>
      </Touchable>
      <IconButton icon="qrcode" color="primary" label={t('invites.qrCode')} onPress={openInvite} />
      <IconButton
        icon="share-variant-outline"
        color="primary"
        label={t('invites.share')}
        isDisabled={isExpired}
        onPress={share.run}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { paddingEnd: 6, borderRadius: RADIUS.card },
  text: { flex: 1, paddingStart: 16, paddingVertical: 16 },
  code: { letterSpacing: 2, writingDirection: 'ltr' },
});
