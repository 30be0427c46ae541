import {getSignatureViewBox, SIGNATURE_STROKE} from 'domain/index';
import strings from 'localization/strings';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {colors} from 'theme/index';
import styles from './styles';

/** The strokes, with `viewBox` filling the parent. */
export function Ink({path, viewBox}) {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={viewBox}
      preserveAspectRatio="xMinYMid meet">
      <Path
        d={path}
        fill="none"
        stroke={colors.ink}
        strokeWidth={SIGNATURE_STROKE}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export default function Signature({path}) {
  return (
    <View
      accessible
      role="img"
      aria-label={strings.signature.title}
      style={styles.signature}>
      <Ink path={path} viewBox={getSignatureViewBox(path)} />
    </View>
  );
}
