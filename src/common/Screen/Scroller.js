import {createContext, useCallback, useContext, useRef} from 'react';
import {ScrollView, View} from 'react-native';
import {space} from 'theme/index';
import styles from './styles';
import {useWideScreen} from './WideScreen';

const RevealContext = createContext(null);

/** Gives a function that scrolls a view inside the `Scroller` to the top. */
export const useReveal = () => useContext(RevealContext);

export default function Scroller({children}) {
  const scroll = useRef(null);
  const content = useRef(null);
  // At once, because a key pressed during an animated scroll stops it halfway.
  const reveal = useCallback(view => {
    view.measureLayout(content.current, (x, y) =>
      scroll.current?.scrollTo({y: Math.max(0, y - space.s), animated: false}),
    );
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
