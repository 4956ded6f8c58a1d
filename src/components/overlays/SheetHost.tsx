import { type PropsWithChildren, useReducer } from 'react';
import { Portal } from 'react-native-paper';
import { OpenSheetContext } from '../../context/OpenSheetContext';
import { TapGuardScope } from '../../context/TapGuardContext';
import { Column } from '../layout/Flex';

/** Renders sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetHost({ children }: PropsWithChildren) {
  const [openCount, changeOpenCount] = useReducer(
    (count: number, change: 1 | -1) => count + change,
    0,
  );
  return (
    <OpenSheetContext value={changeOpenCount}>
      <TapGuardScope layoutKey={String(openCount)}>
        <Portal.Host>
          <Column fill gap={0} collapsable={false} aria-hidden={openCount > 0}>
            {children}
          </Column>
        </Portal.Host>
      </TapGuardScope>
    </OpenSheetContext>
  );
}
