import {SIGNATURE_PAD} from 'domain/index';
import {Platform, StyleSheet} from 'react-native';
import {colors, radius, space} from 'theme/index';

export default StyleSheet.create({
  signature: {height: 64, alignSelf: 'stretch'},
  pad: {
    width: '100%',
    // Leaves room for the buttons on a phone that is held sideways.
    maxWidth: 400,
    alignSelf: 'center',
    aspectRatio: SIGNATURE_PAD.width / SIGNATURE_PAD.height,
    backgroundColor: colors.surface,
    borderRadius: radius.card,
    boxShadow: `0 0 0 1px ${colors.outline}`,
    // A browser would scroll or select text under the finger.
    ...Platform.select({web: {touchAction: 'none', userSelect: 'none'}}),
  },
  overlay: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
  baseline: {
    position: 'absolute',
    left: space.l,
    right: space.l,
    bottom: '25%',
    height: 1,
    backgroundColor: colors.line,
  },
});
