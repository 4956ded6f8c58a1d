import { useState } from 'react';
import { restoreOriginal } from '../utils/translationValues';

export type OriginalToggle = {
  isOriginalShown: boolean;
  setIsOriginalShown(isOriginalShown: boolean): void;
};

/** Returns `item` in the reader's language, or with its original texts while they ask for these. */
export function useOriginalToggle<Item extends { original: object | null }>(
  item: Item | undefined,
): [Item | undefined, OriginalToggle] {
  const [isOriginalShown, setIsOriginalShown] = useState(false);
  const shownItem = item && isOriginalShown ? restoreOriginal(item) : item;
  return [shownItem, { isOriginalShown, setIsOriginalShown }];
}
