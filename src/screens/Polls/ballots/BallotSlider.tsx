import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useIsRtl } from '../../../context/AdaptersContext';
import { i18n } from '../../../i18n';
import { getDeviceLanguage } from '../../../i18n/languages';
import { useColors } from '../../../theme/themes';

/** Slider allocates an array with one item per step on every render. */
const MAX_STEP_COUNT = 100;

export type BallotSliderProps = {
  label: string;
  minimum: number;
  maximum: number;
  /** Undefined until the voter has touched the slider. */
  value: number | undefined;
  onChange(value: number): void;
};

/** On iOS the native slider follows the device's language. On Android it follows the app's. */
function useIsSliderInverted(): boolean {
  const isRtl = useIsRtl();
  const [deviceLanguage] = useState(getDeviceLanguage);
  const isDeviceRtl = i18n.dir(deviceLanguage) === 'rtl';
  return Platform.OS === 'ios' && isDeviceRtl !== isRtl;
}

export function BallotSlider({ label, minimum, maximum, value, onChange }: BallotSliderProps) {
  const colors = useColors();
  const isInverted = useIsSliderInverted();
  return (
    <Slider
      accessibilityLabel={label}
      tapToSeek
      inverted={isInverted}
      step={Math.ceil((maximum - minimum) / MAX_STEP_COUNT)}
      minimumValue={minimum}
      maximumValue={maximum}
      value={value ?? minimum}
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={value === undefined ? colors.neutral : colors.primary}
      style={styles.slider}
      onValueChange={onChange}
      // Releasing the thumb where it already rests changes no value, but is still an answer.
      onSlidingComplete={onChange}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: 40 },
});
