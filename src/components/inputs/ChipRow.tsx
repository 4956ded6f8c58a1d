import { useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet } from 'react-native';
import { RADIUS, SCREEN_MARGIN } from '../../theme/metrics';
import { useColors } from '../../theme/themes';
import { Touchable } from '../buttons/Touchable';
import { AppText } from '../text/AppText';
import type { ChoiceProps } from './ChoiceList';

const NEIGHBOR_PREVIEW_WIDTH = 120;

export function ChipRow<Value>({ choices, value, onChange }: ChoiceProps<Value>) {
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
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={String(choice.value)}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: 6, bottom: 6 }}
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
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  content: {
    flexGrow: 1,
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 4,
    paddingBottom: 8,
  },
  chip: {
    justifyContent: 'center',
    minHeight: 36,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
});
