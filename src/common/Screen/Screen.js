import {useNavigation} from '@react-navigation/native';
import {IconButton} from 'common/Button/Button';
import {Grow} from 'common/Layout/Layout';
import {Small, Title} from 'common/Text/Text';
import strings from 'localization/strings';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styles from './styles';

/**
 * Every screen's frame: a header with `actions` and `tools` under it, the
 * content, and a `footer` that stays above the keyboard and the home bar.
 */
export default function Screen({
  title,
  subtitle,
  root,
  actions,
  tools,
  footer,
  children,
}) {
  const navigation = useNavigation();
  const {top, bottom, left, right} = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[styles.screen, {paddingLeft: left, paddingRight: right}]}>
      <View role="banner" style={[styles.header, {paddingTop: top}]}>
        <View style={[styles.titleRow, root && styles.rootTitleRow]}>
          {root ? null : (
            <IconButton
              icon="arrow-left"
              label={strings.back}
              onPress={navigation.goBack}
            />
          )}
          <Grow>
            <Title numberOfLines={subtitle ? 1 : 2} maxFontSizeMultiplier={1.5}>
              {title}
            </Title>
            {subtitle ? <Small numberOfLines={1}>{subtitle}</Small> : null}
          </Grow>
          {actions}
        </View>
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
