import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styles from './styles';
import TitleBar from './TitleBar';

/**
 * Every screen's frame: a `TitleBar` with `tools` under it, the
 * content, and a `footer` that stays above the keyboard and the home bar.
 */
export default function Screen({tools, footer, children, ...titleBar}) {
  const {top, bottom, left, right} = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[styles.screen, {paddingLeft: left, paddingRight: right}]}>
      <View role="banner" style={[styles.header, {paddingTop: top}]}>
        <TitleBar {...titleBar} />
        {tools ? <View style={styles.tools}>{tools}</View> : null}
      </View>
      <View role="main" style={styles.main}>
        {children}
      </View>
      <View style={[footer && styles.footer, {paddingBottom: bottom}]}>
        {footer ? <View style={styles.footerContent}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}
