import Animated, {css, useReducedMotion} from 'react-native-reanimated';

const styles = css.create({
  fadeIn: {
    animationName: css.keyframes({
      from: {opacity: 0.4, transform: [{translateY: -4}]},
    }),
    animationDuration: 160,
  },
});

/**
 * Slides its content into the place that it already holds, so nothing around
 * it moves. Change its `key` to play it again.
 */
export default function FadeIn({style, ...props}) {
  const still = useReducedMotion();
  return <Animated.View {...props} style={[style, !still && styles.fadeIn]} />;
}
