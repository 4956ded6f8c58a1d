import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { IconButton } from '../../../../components/buttons/IconButton';
import { Row } from '../../../../components/layout/Flex';
import { AppText } from '../../../../components/text/AppText';
import { useIsNarrow } from '../../../../hooks/useIsNarrow';
import { TOUCH_TARGET } from '../../../../theme/metrics';
import { useColors } from '../../../../theme/themes';
import { FONTS } from '../../../../theme/typography';
import { BallotSlider } from '../../ballots/BallotSlider';
import { OptionDescription } from '../../OptionDescription';
import { OptionPanel } from '../../OptionPanel';

const STEP_COUNT = 20;

type BudgetOptionProps = {
  label: string;
  description?: string;
  total: number;
  text: string;
  points: number | undefined;
  onChange(text: string): void;
};

export function BudgetOption({
  label,
  description,
  total,
  text,
  points,
  onChange,
}: BudgetOptionProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const isNarrow = useIsNarrow();
  const step = Math.max(1, Math.floor(total / STEP_COUNT));
  const currentPoints = points ?? 0;
  const setPoints = (value: number) => onChange(String(Math.min(total, Math.max(0, value))));

  return (
    <OptionPanel>
      <Row wrap={isNarrow} gap={0}>
        <AppText variant="label">{label}</AppText>
        <Row gap={0} style={styles.controls}>
          <IconButton
            icon="minus"
            color="primary"
            background="primaryContainer"
            label={t('ballots.fewerPoints', { name: label })}
            onPress={() => setPoints(currentPoints - step)}
          />
          <TextInput
            aria-label={label}
            value={text}
            placeholder="0"
            placeholderTextColor={colors.neutral}
            inputMode="numeric"
            selectTextOnFocus
            maxFontSizeMultiplier={1.3}
            style={[
              styles.input,
              {
                width: 14 * (String(total).length + 1),
                color: points === undefined ? colors.red : colors.text,
              },
            ]}
            onChangeText={onChange}
          />
          <IconButton
            icon="plus"
            color="primary"
            background="primaryContainer"
            label={t('ballots.morePoints', { name: label })}
            onPress={() => setPoints(currentPoints + step)}
          />
        </Row>
      </Row>
      <OptionDescription text={description} />
      <BallotSlider
        label={t('ballots.pointsSlider', { name: label })}
        minimum={0}
        maximum={total}
        value={Math.min(total, currentPoints)}
        onChange={setPoints}
      />
    </OptionPanel>
  );
}

const styles = StyleSheet.create({
  controls: { marginStart: 'auto' },
  input: {
    minWidth: 44,
    minHeight: TOUCH_TARGET,
    padding: 0,
    fontFamily: FONTS.medium,
    fontSize: 17,
    textAlign: 'center',
  },
});
