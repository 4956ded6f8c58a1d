import { StyleSheet, TextInput, View } from 'react-native';
import { LATIN_KEYBOARD } from '../../constants/keyboards';
import { useAdapters, useIsRtl } from '../../context/AdaptersContext';
import { useServerRegistry } from '../../context/ServersContext';
import { RADIUS } from '../../theme/metrics';
import { useColors } from '../../theme/themes';
import { CODE_LENGTH, type CodeKind, normalizeCode } from '../../utils/codes';
import { findPageLink } from '../../utils/serverLinks';
import { AppText } from '../text/AppText';
import { FieldFrame } from './FieldFrame';

type CodeInputProps = {
  label: string;
  kind: CodeKind;
  value: string;
  error?: string;
  onChange(code: string): void;
};

/** Eight boxes drawn under one invisible input, which keeps pasting and autofill working. */
export function CodeInput({ label, kind, value, error, onChange }: CodeInputProps) {
  const colors = useColors();
  const isRtl = useIsRtl();
  const adapters = useAdapters();
  const registry = useServerRegistry();

  function getBorderColor(index: number): string {
    if (error) return colors.red;
    return index === value.length ? colors.primary : colors.outline;
  }

  function changeText(text: string) {
    // The code in another server's link must not be sent to this server.
    const link = findPageLink(text, adapters);
    if (link && link.apiUrl !== adapters.apiUrl) return registry.openLink(link);

    // The caret is invisible, so a second code is pasted after the first instead of over it.
    const appendedCode = normalizeCode(text.slice(value.length), kind);
    const isReplaced = text.startsWith(value) && appendedCode.length === CODE_LENGTH;
    onChange(isReplaced ? appendedCode : normalizeCode(text, kind));
  }

  return (
    <FieldFrame error={error}>
      <View style={[styles.boxes, isRtl && styles.leftToRight]}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            aria-hidden
            style={[
              styles.box,
              index === CODE_LENGTH / 2 && (isRtl ? styles.gapAtEnd : styles.gapAtStart),
              { backgroundColor: colors.surface, borderColor: getBorderColor(index) },
            ]}
          >
            <AppText variant="headline" maxFontSizeMultiplier={1.2}>
              {value[index]}
            </AppText>
          </View>
        ))}
        <TextInput
          aria-label={label}
          value={value}
          autoFocus={value === ''}
          autoCorrect={false}
          autoCapitalize="characters"
          autoComplete={kind === 'digits' ? 'one-time-code' : 'off'}
          keyboardType={kind === 'digits' ? 'number-pad' : LATIN_KEYBOARD}
          style={styles.input}
          onChangeText={changeText}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: 6 },
  leftToRight: { flexDirection: 'row-reverse' },
  box: {
    flex: 1,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.field,
  },
  gapAtStart: { marginStart: 8 },
  gapAtEnd: { marginEnd: 8 },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: 'transparent',
  },
});
