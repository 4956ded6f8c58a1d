import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';

/** Holds back changes while the screen is covered, so that the user sees a handled item leave. */
export function useValueWhileFocused<Value>(value: Value | undefined): Value | undefined {
  // Deferred, so that the screen is shown once with the earlier value.
  const isFocused = useDeferredValue(useIsFocused());
  const [shownValue, setShownValue] = useState(value);
  if (value !== shownValue && (isFocused || !value || !shownValue)) setShownValue(value);
  return shownValue;
}
