import { type Ref, useContext, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { useIsRtl } from '../../context/AdaptersContext';
import { MaxFontScaleContext } from '../../context/MaxFontScaleContext';
import { useColors } from '../../theme/themes';
import { FONTS } from '../../theme/typography';
import { Icon } from '../graphics/Icon';
import { AppText } from '../text/AppText';
import { FieldFrame, type FieldLabels, useFieldBoxStyle } from './FieldFrame';

export type TextFieldProps = TextInputProps &
  FieldLabels & {
    label: string;
    /** Shows the label as the placeholder instead of above the field. */
    isLabelHidden?: boolean;
    icon?: IconName;
    suffix?: string;
    ref?: Ref<TextInput>;
  };

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  suffix,
  style,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const maxFontScale = useContext(MaxFontScaleContext);
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle({
    error,
    isFocused,
    isDisabled: inputProps.editable === false,
  });
  // Unlike Text, TextInput does not swap left and right in a right-to-left layout.
  const textAlign = useIsRtl() ? 'right' : undefined;

  return (
    <FieldFrame label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <View style={boxStyle}>
        {icon && <Icon name={icon} color="neutral" />}
        <TextInput
          aria-label={label}
          placeholder={isLabelHidden ? label : undefined}
          placeholderTextColor={colors.neutral}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={maxFontScale}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.text, textAlign },
            style,
          ]}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix ? <AppText color="neutral">{suffix}</AppText> : null}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: 13,
    paddingHorizontal: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 112, maxHeight: 240, textAlignVertical: 'top' },
});
