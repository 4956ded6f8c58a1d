import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import type { TonedIcon } from '../../constants/icons';
import { Icon } from '../graphics/Icon';
import { Row } from '../layout/Flex';
import { AppText, Caption } from '../text/AppText';
import { SelectableCard } from './SelectableCard';

type AnswerTileProps = TonedIcon & {
  label: string;
  detail?: string;
  isChecked: boolean;
  isDisabled?: boolean;
  onPress(): void;
};

/** One of two or three large answers in a row, such as Yes, No and Abstain. */
export function AnswerTile({ icon, label, detail, ...cardProps }: AnswerTileProps) {
  const { isChecked, isDisabled, tone } = cardProps;
  const uncheckedColor = isDisabled ? 'neutral' : 'text';
  const color = isChecked ? tone : uncheckedColor;
  return (
    <SelectableCard
      style={[styles.tile, isDisabled && !isChecked && styles.disabled]}
      {...cardProps}
    >
      <Icon name={icon} color={color} size={28} />
      <AppText variant="label" color={color} align="center">
        {label}
      </AppText>
      {detail !== undefined && <Caption>{detail}</Caption>}
    </SelectableCard>
  );
}

export function AnswerTileRow({ children }: PropsWithChildren) {
  return (
    <Row role="radiogroup" wrap gap={8} style={styles.row}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    minHeight: 96,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 6,
  },
  // A disabled tile still reports its count, which must stay legible.
  disabled: { opacity: 1, backgroundColor: 'transparent' },
});
