import { type PropsWithChildren, useEffect } from 'react';
import { AccessibilityInfo, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { CONTROL_HEIGHT, RADIUS } from '../../theme/metrics';
import { useColors } from '../../theme/themes';
import { Column } from '../layout/Flex';
import { AppText, Caption } from '../text/AppText';

export type FieldLabels = { label?: string; hint?: string; error?: string };

type FieldBoxState = { error?: string; isFocused?: boolean; isDisabled?: boolean };

export function useFieldBoxStyle({
  error,
  isFocused,
  isDisabled,
}: FieldBoxState): StyleProp<ViewStyle> {
  const colors = useColors();
  const validColor = isFocused ? colors.primary : colors.outline;
  const backgroundColor = isDisabled ? colors.neutralContainer : colors.surface;
  return [styles.box, { backgroundColor, borderColor: error ? colors.red : validColor }];
}

export function FieldError({ message }: { message: string | undefined }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return message ? (
    <Caption role="alert" color="red">
      {message}
    </Caption>
  ) : null;
}

export function FieldFrame({ label, hint, error, children }: PropsWithChildren<FieldLabels>) {
  return (
    <Column gap={6}>
      {label !== undefined && <AppText variant="captionStrong">{label}</AppText>}
      {children}
      <FieldError message={error} />
      {!error && hint !== undefined && <Caption>{hint}</Caption>}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    borderWidth: 1.5,
    borderRadius: RADIUS.field,
  },
});
