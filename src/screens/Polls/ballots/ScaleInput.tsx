import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/buttons/Touchable';
import { Tile } from '../../../components/graphics/Tile';
import { Row } from '../../../components/layout/Flex';
import { AppText } from '../../../components/text/AppText';
import { BallotSlider, type BallotSliderProps } from './BallotSlider';

type ScaleInputProps = BallotSliderProps & { getStepLabel(value: number): string };

/** A slider with a button under each step. */
export function ScaleInput({ getStepLabel, ...sliderProps }: ScaleInputProps) {
  const { minimum, maximum, value, onChange } = sliderProps;
  const steps = Array.from({ length: maximum - minimum + 1 }, (_, index) => minimum + index);
  return (
    <View>
      <BallotSlider {...sliderProps} />
      <Row gap={0} role="radiogroup" style={styles.steps}>
        {steps.map((step) => (
          <Touchable
            key={step}
            role="radio"
            aria-label={getStepLabel(step)}
            aria-checked={step === value}
            hitSlop={7}
            onPress={() => onChange(step)}
          >
            <Tile isRound size={34} background={step === value ? 'primary' : 'neutralContainer'}>
              <AppText
                variant="control"
                color={step === value ? 'onAccent' : 'neutral'}
                maxFontSizeMultiplier={1.4}
              >
                {step}
              </AppText>
            </Tile>
          </Touchable>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { justifyContent: 'space-between', marginHorizontal: -4 },
});
