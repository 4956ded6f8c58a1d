import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import type { IconName } from '../../constants/icons';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../graphics/Icon';
import { Column } from '../layout/Flex';
import { ChoiceSheet } from '../overlays/ChoiceSheet';
import { AppText, Caption } from '../text/AppText';
import type { ChoiceProps } from './ChoiceList';
import { FieldFrame, type FieldLabels, useFieldBoxStyle } from './FieldFrame';

type FieldButtonProps = FieldLabels & {
  label: string;
  icon: IconName;
  valueText: string;
  detail?: string;
  onPress(): void;
};

/** Looks like a text field, and opens a picker. */
export function FieldButton({ icon, valueText, detail, onPress, ...labels }: FieldButtonProps) {
  const boxStyle = useFieldBoxStyle(labels);

  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame {...labels}>
      <Touchable
        aria-label={`${labels.label}: ${valueText}`}
        style={[boxStyle, styles.box]}
        onPress={openPicker}
      >
        <Icon name={icon} color="neutral" />
        <Column gap={0} fill>
          <AppText variant="paragraph">{valueText}</AppText>
          {detail !== undefined && <Caption>{detail}</Caption>}
        </Column>
        <Icon name="chevron-down" color="neutral" />
      </Touchable>
    </FieldFrame>
  );
}

type SelectFieldProps<Value> = ChoiceProps<Value> & {
  label: string;
  icon: IconName;
  hint?: string;
  error?: string;
};

export function SelectField<Value>({
  label,
  icon,
  hint,
  error,
  ...choiceProps
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selected = choiceProps.choices.find((choice) => choice.value === choiceProps.value);
  return (
    <>
      <FieldButton
        label={label}
        icon={icon}
        hint={hint}
        error={error}
        valueText={selected?.label ?? '–'}
        detail={selected?.hint}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ChoiceSheet title={label} {...choiceProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  box: { paddingVertical: 6 },
});
