import { ChoiceList, type ChoiceProps } from '../inputs/ChoiceList';
import { BottomSheet } from './BottomSheet';

type ChoiceSheetProps<Value> = ChoiceProps<Value> & { title: string; onClose(): void };

export function ChoiceSheet<Value>({
  title,
  onClose,
  onChange,
  ...choiceProps
}: ChoiceSheetProps<Value>) {
  function selectValue(value: Value) {
    onClose();
    onChange(value);
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <ChoiceList {...choiceProps} onChange={selectValue} />
    </BottomSheet>
  );
}
