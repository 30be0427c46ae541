import noop from 'lodash/noop';
import {createContext, useCallback, useContext, useRef} from 'react';
import {ScrollView, View} from 'react-native';
import {space} from 'theme/index';
import styles from './styles';
import {useWideScreen} from './WideScreen';

// What is outside a `Scroller`, as a footer is, is always in sight.
const RevealContext = createContext(noop);

/** Gives a function that scrolls a view inside the `Scroller` to the top; with `{nearest}`, only until it is wholly in sight. */
export const useReveal = () => useContext(RevealContext);

/** Gives `scrollTo` the room to leave above a view that is cut off by the `frame`. */
const measureNearest = (view, frame, scrollTo) =>
  frame.measureInWindow((frameX, top, frameWidth, frameHeight) =>
    view.measureInWindow((x, y, width, height) => {
      if (y < top || height > frameHeight) {
        scrollTo(0);
      } else if (y + height > top + frameHeight) {
        scrollTo(frameHeight - height);
      }
    }),
  );

export default function Scroller({children}) {
  const scroll = useRef(null);
  const content = useRef(null);
  // At once, because a key pressed during an animated scroll stops it halfway.
  const reveal = useCallback((view, {nearest} = {}) => {
    const scrollTo = room =>
      content.current &&
      view.measureLayout(content.current, (x, y) =>
        scroll.current?.scrollTo({y: Math.max(0, y - room), animated: false}),
      );
    if (nearest) {
      measureNearest(view, scroll.current, scrollTo);
    } else {
      scrollTo(space.s);
    }
  }, []);
  return (
    <ScrollView
      ref={scroll}
      style={styles.scroller}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}>
      <View
        ref={content}
        collapsable={false}
        style={[styles.content, useWideScreen() && styles.wideContent]}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}
