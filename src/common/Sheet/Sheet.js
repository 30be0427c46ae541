import {guardLastTouch} from 'common/DoubleTapGuard/doubleTap';
import Scroller from 'common/Screen/Scroller';
import {Title} from 'common/Text/Text';
import {useLayoutEffect} from 'react';
import {KeyboardAvoidingView, useWindowDimensions, View} from 'react-native';
import Modal from 'react-native-modal';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useWide} from 'theme/useWide';
import styles from './styles';

/** A panel that rises from the bottom, within a thumb's reach. At a desk it stops in the middle. */
export default function Sheet({
  title,
  footer,
  onDismiss,
  onTouchOutside = onDismiss,
  children,
}) {
  const {top, bottom} = useSafeAreaInsets();
  const isWide = useWide();
  // In a browser, the modal does not notice by itself that the window has turned or grown.
  const {width, height} = useWindowDimensions();
  useLayoutEffect(() => {
    guardLastTouch();
    return guardLastTouch;
  }, []);
  return (
    <Modal
      isVisible
      aria-label={title}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      navigationBarTranslucent
      animationInTiming={150}
      backdropTransitionInTiming={150}
      backdropOpacity={0.5}
      onBackdropPress={onTouchOutside}
      onBackButtonPress={onDismiss}
      style={[styles.modal, {marginTop: top}]}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={top - bottom}
        style={[styles.room, isWide && styles.wideRoom]}>
        <View
          style={[
            styles.sheet,
            isWide && styles.dialog,
            {paddingBottom: bottom},
          ]}>
          <Scroller>
            <Title>{title}</Title>
            {children}
          </Scroller>
          <View style={styles.footer}>{footer}</View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
