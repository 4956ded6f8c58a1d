import { Pressable, StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import { Row } from '../layout/Flex';
import { AppText, Caption } from '../text/AppText';

export type SwitchRowProps = {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
};

export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps) {
  return (
    <Row style={styles.row}>
      <Pressable accessible={false} style={styles.text} onPress={() => onChange(!value)}>
        <AppText variant="label">{label}</AppText>
        {hint !== undefined && <Caption>{hint}</Caption>}
      </Pressable>
      {/* The native switch does not read aria-label. */}
      <Switch
        accessibilityLabel={label}
        value={value}
        style={styles.switch}
        onValueChange={onChange}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 16 },
  switch: { alignSelf: 'center' },
  text: { flex: 1, justifyContent: 'center', minHeight: 56, paddingVertical: 12 },
});
