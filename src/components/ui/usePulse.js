import { useEffect } from 'react';
import { cancelAnimation, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

/** Swings between 0 and 1. Reanimated holds it still when the device asks for reduced motion. */
export function usePulse(duration) {
  const pulse = useSharedValue(0);
  useEffect(() => {
    pulse.set(withRepeat(withTiming(1, { duration }), -1, true));
    return () => cancelAnimation(pulse);
  }, [pulse, duration]);
  return pulse;
}
