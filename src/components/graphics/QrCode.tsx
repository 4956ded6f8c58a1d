import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { LIGHT_COLORS } from '../../theme/colors';
import { RADIUS } from '../../theme/metrics';

/** Dark on white in both themes, because some scanners cannot read an inverted code. */
export function QrCode({ value, label }: { value: string; label: string }) {
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <QRCode
        value={value}
        size={184}
        color={LIGHT_COLORS.brand}
        backgroundColor={LIGHT_COLORS.surface}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    padding: 16,
    borderRadius: RADIUS.card,
    backgroundColor: LIGHT_COLORS.surface,
  },
});
