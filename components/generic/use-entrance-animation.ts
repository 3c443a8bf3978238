import {useEffect, useState} from 'react';
import {Animated, Easing} from 'react-native';

/** Returns a value that eases from 0 to 1 once, when the component mounts. */
export function useEntranceAnimation(durationMs: number): Animated.Value {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: durationMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [durationMs, progress]);
  return progress;
}
