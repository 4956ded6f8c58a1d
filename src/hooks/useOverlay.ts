import { useContext, useEffect } from 'react';
import { OpenSheetContext } from '../context/OpenSheetContext';
import { useHardwareBack } from './useHardwareBack';

/** While mounted, hides the screen below from screen readers, and makes Back call `onClose`. */
export function useOverlay(onClose: () => void): void {
  const changeOpenCount = useContext(OpenSheetContext);
  useHardwareBack(onClose);

  useEffect(() => {
    changeOpenCount(1);
    return () => changeOpenCount(-1);
  }, [changeOpenCount]);
}
