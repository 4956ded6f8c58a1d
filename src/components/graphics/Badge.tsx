import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Role } from '../../api/schema';
import type { IconName } from '../../constants/icons';
import type { Tone } from '../../theme/colors';
import { RADIUS } from '../../theme/metrics';
import { useColors } from '../../theme/themes';
import { Row } from '../layout/Flex';
import { AppText } from '../text/AppText';
import { Icon } from './Icon';

type BadgeProps = { label: string; tone?: Tone; icon?: IconName };

export function Badge({ label, tone = 'primary', icon }: BadgeProps) {
  const colors = useColors();
  return (
    <Row gap={4} style={[styles.badge, { backgroundColor: colors[`${tone}Container`] }]}>
      {icon && <Icon name={icon} color={tone} size={14} />}
      <AppText variant="badge" color={tone} maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </Row>
  );
}

export function RoleBadge({ role }: { role: Role }) {
  const { t } = useTranslation();
  if (role === 'member') return null;
  return <Badge label={t(`roles.${role}`)} tone={role === 'organizer' ? 'primary' : 'blue'} />;
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: 9, paddingVertical: 4, borderRadius: RADIUS.field },
});
