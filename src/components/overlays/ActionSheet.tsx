import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import type { IconName } from '../../constants/icons';
import { formatNumber } from '../../i18n/formatNumbers';
import { CONTROL_HEIGHT } from '../../theme/metrics';
import { GuardedTouchable } from '../buttons/GuardedTouchable';
import { IconButton } from '../buttons/IconButton';
import { Badge } from '../graphics/Badge';
import { Icon } from '../graphics/Icon';
import { Tile } from '../graphics/Tile';
import { AppText } from '../text/AppText';
import { BottomSheet } from './BottomSheet';

type MenuAction = {
  icon: IconName;
  label: string;
  onPress(): void;
  isDestructive?: boolean;
  count?: number;
};

/** `false` stands for an action that this user cannot take. */
export type MenuActions = (MenuAction | false)[];

type ActionSheetProps = PropsWithChildren<{
  title?: string;
  actions: MenuActions;
  onClose(): void;
}>;

function ActionRow({ icon, label, onPress, isDestructive, count = 0 }: MenuAction) {
  const color = isDestructive ? 'red' : 'text';
  return (
    <GuardedTouchable style={styles.row} onPress={onPress}>
      <Icon name={icon} color={color} size={24} />
      <AppText variant="button" color={color} fill>
        {label}
      </AppText>
      {count > 0 && <Badge tone="red" label={formatNumber(count)} />}
    </GuardedTouchable>
  );
}

export function ActionSheet({ title, actions, onClose, children }: ActionSheetProps) {
  function selectAction(action: MenuAction) {
    onClose();
    action.onPress();
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      {children}
      <View>
        {actions.map(
          (action) =>
            action && (
              <ActionRow key={action.label} {...action} onPress={() => selectAction(action)} />
            ),
        )}
      </View>
    </BottomSheet>
  );
}

type MenuButtonProps = { actions: MenuActions; title?: string; icon?: IconName; isBusy?: boolean };

/** Opens `actions` in a sheet. It renders nothing if none is available. */
export function MenuButton({ actions, title, icon = 'dots-horizontal', isBusy }: MenuButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (!actions.some(Boolean)) return null;
  if (isBusy) {
    return (
      <Tile isRound background="primaryContainer">
        <ActivityIndicator aria-label={t('states.loading')} size={20} />
      </Tile>
    );
  }
  const label = title ? t('common.optionsFor', { name: title }) : t('common.menu');
  return (
    <>
      <IconButton icon={icon} label={label} onPress={() => setIsOpen(true)} />
      {isOpen && <ActionSheet title={title} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 4,
    paddingVertical: 12,
  },
});
