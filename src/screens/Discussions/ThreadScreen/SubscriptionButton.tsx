import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSetSubscriptionMutation } from '../../../api/conversation';
import type { SubscriptionState, ThreadDetail } from '../../../api/schema';
import { GuardedTouchable } from '../../../components/buttons/GuardedTouchable';
import { Icon } from '../../../components/graphics/Icon';
import { ActionSheet } from '../../../components/overlays/ActionSheet';
import { AppText, Caption } from '../../../components/text/AppText';
import { useAction } from '../../../hooks/useAction';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { RADIUS } from '../../../theme/metrics';
import { useColors } from '../../../theme/themes';

const ICONS = { following: 'bell-ring-outline', muted: 'bell-off-outline' } as const;

export function SubscriptionButton({ thread: { id, subscription } }: { thread: ThreadDetail }) {
  const { t } = useTranslation();
  const colors = useColors();
  const isNarrow = useIsNarrow();
  const [isOpen, setIsOpen] = useState(false);
  const [setSubscription] = useSetSubscriptionMutation();
  const save = useAction((state: SubscriptionState) =>
    setSubscription({ threadId: id, state }).unwrap(),
  );
  const label = t(`subscriptions.${subscription ?? 'follow'}`);

  const buildAction = (state: SubscriptionState, actionLabel: string) =>
    state !== subscription && {
      icon: ICONS[state],
      label: actionLabel,
      onPress: () => save.run(state),
    };

  return (
    <>
      <GuardedTouchable
        aria-label={label}
        aria-busy={save.isBusy}
        hitSlop={6}
        style={[styles.button, { backgroundColor: colors.surface, borderColor: colors.outline }]}
        onPress={() => setIsOpen(true)}
      >
        <Icon name={subscription ? ICONS[subscription] : 'bell-plus-outline'} size={18} />
        {!isNarrow && <AppText variant="captionStrong">{label}</AppText>}
      </GuardedTouchable>
      {isOpen && (
        <ActionSheet
          title={t('subscriptions.title')}
          actions={[
            buildAction('following', t('subscriptions.follow')),
            buildAction('muted', t('subscriptions.mute')),
          ]}
          onClose={() => setIsOpen(false)}
        >
          <Caption>{t('subscriptions.explanation')}</Caption>
        </ActionSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    marginHorizontal: 12,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
});
