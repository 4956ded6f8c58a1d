import { type ComponentProps, useContext, useEffect, useMemo, useState } from 'react';
import { TapGuardContext } from '../../context/TapGuardContext';
import { Touchable } from './Touchable';

/** Longer than the interval of a double tap, which is 80 to 400 ms. */
export const TAP_GUARD_MS = 500;

/** Returns true for TAP_GUARD_MS after mounting and after each change of `key`. */
function useIsGuarded(key: string): boolean {
  // Unique per change, so that a return to an earlier `key` starts a new period too.
  const period = useMemo(() => Symbol(key), [key]);
  const [elapsedPeriod, setElapsedPeriod] = useState<symbol>();

  useEffect(() => {
    const timer = setTimeout(() => setElapsedPeriod(period), TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, [period]);

  return elapsedPeriod !== period;
}

type GuardedTouchableProps = Omit<ComponentProps<typeof Touchable>, 'onLayout'> & {
  /** Identifies what a press does, such as the control's label. */
  actionKey?: string;
};

/**
 * A Touchable that is disabled for TAP_GUARD_MS after it appears, moves or changes `actionKey`, so
 * that it cannot receive a tap that was aimed at its predecessor. Its appearance does not change.
 */
export function GuardedTouchable({
  actionKey,
  disabled,
  onPress,
  ...touchableProps
}: GuardedTouchableProps) {
  const scopeKey = useContext(TapGuardContext);
  const [position, setPosition] = useState('');
  const isGuarded = useIsGuarded(`${scopeKey}/${position}/${actionKey}`);

  return (
    <Touchable
      disabled={disabled || isGuarded}
      // `disabled` does not cancel a touch that began before the guard did.
      onPress={() => !isGuarded && onPress()}
      onLayout={({ nativeEvent: { layout } }) => setPosition(`${layout.x},${layout.y}`)}
      {...touchableProps}
    />
  );
}
