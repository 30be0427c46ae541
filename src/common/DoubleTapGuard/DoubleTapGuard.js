import {Grow} from 'common/Layout/Layout';
import {admitTouch} from './doubleTap';

const takesTouch = ({nativeEvent}) => !admitTouch(nativeEvent);

/** Takes the second touch of a double tap before any control can, in a screen or in a sheet. */
export default function DoubleTapGuard({children}) {
  return <Grow onStartShouldSetResponderCapture={takesTouch}>{children}</Grow>;
}
