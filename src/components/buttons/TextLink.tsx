import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { AppText } from '../text/AppText';
import { GuardedTouchable } from './GuardedTouchable';

type TextLinkProps = { label: string; onPress(): void; color?: ColorName };

export function TextLink({ label, onPress, color = 'primary' }: TextLinkProps) {
  return (
    <GuardedTouchable actionKey={label} hitSlop={10} style={styles.link} onPress={onPress}>
      <AppText variant="captionStrong" color={color}>
        {label}
      </AppText>
    </GuardedTouchable>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', maxWidth: '100%', paddingVertical: 5 },
});
