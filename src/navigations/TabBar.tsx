import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Touchable } from '../components/buttons/Touchable';
import { Icon } from '../components/graphics/Icon';
import { AppText } from '../components/text/AppText';
import type { IconName } from '../constants/icons';
import type { ColorName } from '../theme/colors';
import { TOUCH_TARGET } from '../theme/metrics';
import { useColors } from '../theme/themes';

export type TabItem = { label: string; icon: IconName; activeIcon: IconName; badgeCount?: number };

/** VoiceOver announces no role for `tab`. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
const MAX_BADGE_COUNT = 99;
const MAX_LABEL_SCALE = 1.3;

type TabButtonProps = { item: TabItem; isActive: boolean; hasLabel: boolean; onPress(): void };

function TabLabel({ label, color }: { label: string; color?: ColorName }) {
  return (
    <AppText
      variant="tab"
      color={color}
      align="center"
      maxFontSizeMultiplier={MAX_LABEL_SCALE}
      style={styles.label}
    >
      {label}
    </AppText>
  );
}

function TabButton({ item, isActive, hasLabel, onPress }: TabButtonProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { label, icon, activeIcon, badgeCount = 0 } = item;
  const color = isActive ? 'primary' : 'neutral';
  const unreadHint =
    badgeCount > 0 ? t('notifications.unreadCount', { count: badgeCount }) : undefined;

  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={label}
      aria-selected={isActive}
      accessibilityHint={unreadHint}
      style={[styles.tab, !hasLabel && styles.iconOnlyTab]}
      onPress={onPress}
    >
      <View style={styles.iconFrame}>
        {isActive && (
          <View style={[styles.indicator, { backgroundColor: colors.primaryContainer }]} />
        )}
        <Icon name={isActive ? activeIcon : icon} color={color} size={24} />
        {badgeCount > 0 && (
          <View style={[styles.badge, { backgroundColor: colors.red }]}>
            <AppText variant="tab" color="surface" align="center" allowFontScaling={false}>
              {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
            </AppText>
          </View>
        )}
      </View>
      {hasLabel && <TabLabel label={label} color={color} />}
    </Touchable>
  );
}

type TabBarProps = BottomTabBarProps & { items: Record<string, TabItem> };

/** When the labels do not all fit, only the active tab shows its label. None is truncated. */
export function TabBar({ state, navigation, insets, items }: TabBarProps) {
  const colors = useColors();
  const [barWidth, setBarWidth] = useState(Infinity);
  const [labelsWidth, setLabelsWidth] = useState(0);
  const barStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    paddingBottom: insets.bottom,
  };

  return (
    <View
      role="tablist"
      style={[styles.bar, barStyle]}
      onLayout={({ nativeEvent }) => setBarWidth(nativeEvent.layout.width)}
    >
      <View
        aria-hidden
        style={styles.measurement}
        onLayout={({ nativeEvent }) => setLabelsWidth(nativeEvent.layout.width)}
      >
        {Object.values(items).map(({ label }) => (
          <TabLabel key={label} label={label} />
        ))}
      </View>
      {Object.entries(items).map(([name, item]) => {
        const isActive = state.routes[state.index]?.name === name;
        return (
          <TabButton
            key={name}
            item={item}
            isActive={isActive}
            hasLabel={isActive || labelsWidth < barWidth}
            onPress={() => navigation.navigate(name)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, overflow: 'hidden', paddingHorizontal: 2 },
  measurement: {
    position: 'absolute',
    flexDirection: 'row',
    opacity: 0,
    pointerEvents: 'none',
    paddingHorizontal: 2,
  },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: 8 },
  iconOnlyTab: { justifyContent: 'center' },
  label: { flexShrink: 0, minWidth: TOUCH_TARGET, paddingHorizontal: 2 },
  iconFrame: { width: 32, height: 30, alignItems: 'center', justifyContent: 'center' },
  indicator: { position: 'absolute', width: TOUCH_TARGET, height: 30, borderRadius: 15 },
  badge: {
    position: 'absolute',
    top: -3,
    end: -8,
    minWidth: 17,
    paddingHorizontal: 4,
    borderRadius: 9,
  },
});
