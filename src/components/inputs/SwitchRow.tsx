import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { Row } from '../layout/Flex';
import { AppText, Caption } from '../text/AppText';

export type SwitchRowProps = {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
};

export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps) {
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.row}>
      <Row>
        <Pressable accessible={false} style={styles.text} onPress={() => onChange(!value)}>
          <AppText variant="label">{label}</AppText>
          {hint !== undefined && !isNarrow && <Caption>{hint}</Caption>}
        </Pressable>
        {/* The native switch does not read aria-label. */}
        <Switch
          accessibilityLabel={label}
          value={value}
          style={styles.switch}
          onValueChange={onChange}
        />
      </Row>
      {hint !== undefined && isNarrow && <Caption style={styles.fullWidthHint}>{hint}</Caption>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 16 },
  switch: { alignSelf: 'center' },
  text: { flex: 1, justifyContent: 'center', minHeight: 56, paddingVertical: 12 },
  fullWidthHint: { marginTop: -8, paddingBottom: 12 },
});
