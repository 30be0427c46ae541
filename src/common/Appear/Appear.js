import {useEffect} from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

/**
 * Slides its content into the place that it already holds, so nothing around
 * it moves. Change its `key` to play it again.
 */
export default function Appear({style, ...props}) {
  const shown = useSharedValue(0);
  useEffect(() => {
    shown.value = withTiming(1, {duration: 160});
  }, [shown]);
  const motion = useAnimatedStyle(() => ({
    opacity: 0.4 + 0.6 * shown.value,
    transform: [{translateY: -4 * (1 - shown.value)}],
  }));
  return <Animated.View {...props} style={[style, motion]} />;
}
