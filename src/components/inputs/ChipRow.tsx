import { type PropsWithChildren, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet } from 'react-native';
import { RADIUS, SCREEN_MARGIN } from '../../theme/metrics';
import { useColors } from '../../theme/themes';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../graphics/Icon';
import { Row } from '../layout/Flex';
import { AppText } from '../text/AppText';
import type { Choice, ChoiceProps } from './ChoiceList';

const NEIGHBOR_PREVIEW_WIDTH = 80;
const HIT_SLOP = { top: 6, bottom: 6 };

type ChipProps = { label: string; onPress(): void };

export function LinkChip({ label, onPress }: ChipProps) {
  const colors = useColors();
  return (
    <Touchable
      hitSlop={HIT_SLOP}
      style={[styles.chip, styles.linkChip, { borderColor: colors.outline }]}
      onPress={onPress}
    >
      <AppText variant="control">{label}</AppText>
    </Touchable>
  );
}

export function AddChip({ label, onPress }: ChipProps) {
  const colors = useColors();
  return (
    <Touchable
      hitSlop={HIT_SLOP}
      style={[styles.chip, styles.addChip, { borderColor: colors.neutral }]}
      onPress={onPress}
    >
      <Icon name="plus" color="neutral" size={18} />
      <AppText variant="control" color="neutral">
        {label}
      </AppText>
    </Touchable>
  );
}

type ToggleChipsProps<Value> = {
  choices: Choice<Value>[];
  values: Value[];
  onChange(values: Value[]): void;
};

export function ToggleChips<Value>({ choices, values, onChange }: ToggleChipsProps<Value>) {
  const colors = useColors();
  const checkedColors = { backgroundColor: colors.primary, borderColor: colors.primary };
  const defaultColors = { backgroundColor: colors.surface, borderColor: colors.outline };
  return (
    <Row wrap gap={8}>
      {choices.map(({ value, label }) => {
        const isChecked = values.includes(value);
        const otherValues = values.filter((otherValue) => otherValue !== value);
        return (
          <Touchable
            key={String(value)}
            role="checkbox"
            aria-checked={isChecked}
            hitSlop={4}
            style={[styles.chip, isChecked ? checkedColors : defaultColors]}
            onPress={() => onChange(isChecked ? otherValues : [...otherValues, value])}
          >
            <AppText variant="control" color={isChecked ? 'onAccent' : 'neutral'}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

type ChipRowProps<Value> = PropsWithChildren<ChoiceProps<Value>> & {
  /** Its parent has padding, over which the chips scroll. */
  isInset?: boolean;
};

export function ChipRow<Value>({
  choices,
  value,
  onChange,
  isInset,
  children,
}: ChipRowProps<Value>) {
  const colors = useColors();
  const scrollRef = useRef<ScrollView>(null);
  const selectedColors = { backgroundColor: colors.text, borderColor: colors.text };
  const defaultColors = { backgroundColor: colors.surface, borderColor: colors.outline };

  function scrollToChip({ nativeEvent: { layout } }: LayoutChangeEvent) {
    scrollRef.current?.scrollTo({ x: layout.x - NEIGHBOR_PREVIEW_WIDTH, animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroll, isInset && styles.inset]}
      contentContainerStyle={styles.content}
    >
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={String(choice.value)}
            role="radio"
            aria-checked={isSelected}
            hitSlop={HIT_SLOP}
            style={[styles.chip, isSelected ? selectedColors : defaultColors]}
            onLayout={isSelected ? scrollToChip : undefined}
            onPress={() => onChange(choice.value)}
          >
            <AppText variant="control" color={isSelected ? 'background' : 'text'}>
              {choice.label}
            </AppText>
          </Touchable>
        );
      })}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  inset: { marginHorizontal: -SCREEN_MARGIN, marginBottom: -8 },
  content: {
    flexGrow: 1,
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 4,
    paddingBottom: 8,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 36,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  linkChip: { maxWidth: '100%' },
  addChip: { gap: 4, paddingStart: 10, borderStyle: 'dashed' },
});
