import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GAP } from '../../theme/metrics';
import { Icon } from '../graphics/Icon';
import { Column } from '../layout/Flex';
import { AppText, Caption } from '../text/AppText';
import { SelectableCard } from './SelectableCard';

export type Choice<Value> = { value: Value; label: string; hint?: string };
export type ChoiceProps<Value> = {
  choices: Choice<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
};

type ChoiceCardProps = {
  label: string;
  hint?: string;
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  isDisabled?: boolean;
  onPress(): void;
  children?: ReactNode;
};

const CHECK_ICONS = {
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
} as const;

export function CheckIcon({ role, isChecked }: Pick<ChoiceCardProps, 'role' | 'isChecked'>) {
  return (
    <Icon
      name={CHECK_ICONS[role][isChecked ? 'checked' : 'unchecked']}
      color={isChecked ? 'primary' : 'neutral'}
      size={24}
    />
  );
}

export function ChoiceCard({
  label,
  hint,
  role,
  isChecked,
  isDisabled,
  onPress,
  children,
}: ChoiceCardProps) {
  return (
    <SelectableCard
      role={role}
      isChecked={isChecked}
      isDisabled={isDisabled}
      style={styles.card}
      onPress={onPress}
    >
      <CheckIcon role={role} isChecked={isChecked} />
      <Column gap={0} fill>
        <AppText variant="label">{label}</AppText>
        {hint !== undefined && <Caption>{hint}</Caption>}
        {children}
      </Column>
    </SelectableCard>
  );
}

export function ChoiceList<Value>({ choices, value, onChange }: ChoiceProps<Value>) {
  return (
    <Column role="radiogroup" gap={8}>
      {choices.map((choice) => (
        <ChoiceCard
          key={String(choice.value)}
          role="radio"
          label={choice.label}
          hint={choice.hint}
          isChecked={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: GAP },
});
