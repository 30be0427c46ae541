import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useWide} from 'theme/useWide';
import styles from './styles';
import TitleBar from './TitleBar';
import {WideScreen} from './WideScreen';

/**
 * Every screen's frame: a `TitleBar` with `tools` under it, the
 * content, and a `footer` that stays above the keyboard and the home bar.
 * A `wide` one uses the width of a desk or tablet, with its tools beside the title.
 */
export default function Screen({wide, tools, footer, children, ...titleBar}) {
  const {top, bottom, left, right} = useSafeAreaInsets();
  const isWide = useWide() && Boolean(wide);
  return (
    <WideScreen value={isWide}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={[styles.screen, {paddingLeft: left, paddingRight: right}]}>
        <View role="banner" style={[styles.header, {paddingTop: top}]}>
          <View style={isWide ? styles.wideContent : styles.headerContent}>
            <TitleBar {...titleBar} tools={isWide && tools} />
            {tools && !isWide ? (
              <View style={styles.tools}>{tools}</View>
            ) : null}
          </View>
        </View>
        <View role="main" style={styles.main}>
          {children}
        </View>
        <View style={[footer && styles.footer, {paddingBottom: bottom}]}>
          {footer ? (
            <View style={isWide && styles.wideContent}>
              <View style={[styles.footerContent, isWide && styles.wideFooter]}>
                {footer}
              </View>
            </View>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </WideScreen>
  );
}
