import { useContext, useEffect, useEffectEvent, useState } from 'react';
import { OpenSheetContext } from '../context/OpenSheetContext';
import { selectOpenedLinkCount } from '../reducers/links';
import { useHardwareBack } from './useHardwareBack';
import { useAppSelector } from './useStore';

/** An overlay lies above every screen, so it would cover the one that a link or a push opens. */
function useCloseOnOpenedLink(onClose: () => void): void {
  const linkCount = useAppSelector(selectOpenedLinkCount);
  const [initialLinkCount] = useState(linkCount);
  const closeOverlay = useEffectEvent(onClose);

  useEffect(() => {
    if (linkCount > initialLinkCount) closeOverlay();
  }, [initialLinkCount, linkCount]);
}

/** While mounted, hides the screen below from screen readers, and makes Back call `onClose`. */
export function useOverlay(onClose: () => void): void {
  const changeOpenCount = useContext(OpenSheetContext);
  useHardwareBack(onClose);
  useCloseOnOpenedLink(onClose);

  useEffect(() => {
    changeOpenCount(1);
    return () => changeOpenCount(-1);
  }, [changeOpenCount]);
}
