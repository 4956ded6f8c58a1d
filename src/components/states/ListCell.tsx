import type { Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { TapGuardScope } from '../../context/TapGuardContext';

type ListCellProps = ViewProps & { ref: Ref<View>; index: number; style: { top: number } };

/** A FlashList cell that guards its controls when a change in the rows above it moves it. */
export function ListCell({ index, children, ...viewProps }: ListCellProps) {
  return (
    <View {...viewProps}>
      <TapGuardScope layoutKey={`${index},${viewProps.style.top}`}>{children}</TapGuardScope>
    </View>
  );
}
