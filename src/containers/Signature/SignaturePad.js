import {continueStroke, SIGNATURE_PAD, startStroke} from 'domain/index';
import strings from 'localization/strings';
import {useRef} from 'react';
import {View} from 'react-native';
import {Ink} from './Signature';
import styles from './styles';

const VIEW_BOX = `0 0 ${SIGNATURE_PAD.width} ${SIGNATURE_PAD.height}`;

/** `onChange` gets a function from the path so far to the new one. */
export default function SignaturePad({path, onChange}) {
  const frame = useRef({left: 0, top: 0, scale: 1});
  // The touch that draws. The pad hears of every other too, such as a resting thumb.
  const pen = useRef(null);

  // By page position, because `locationX` jumps once a finger leaves the pad.
  const draw = (stroke, {pageX, pageY}) => {
    const {left, top, scale} = frame.current;
    const position = {x: (pageX - left) * scale, y: (pageY - top) * scale};
    onChange(drawn => stroke(drawn, position));
  };

  function placeFrame({nativeEvent: touch}) {
    frame.current.left = touch.pageX - touch.locationX;
    frame.current.top = touch.pageY - touch.locationY;
    pen.current = null;
  }

  const findPen = ({nativeEvent}) =>
    nativeEvent.changedTouches.find(it => it.identifier === pen.current);

  function start({nativeEvent: touch}) {
    if (pen.current === null) {
      pen.current = touch.identifier;
      draw(startStroke, touch);
    }
  }

  function move(event) {
    const touch = findPen(event);
    if (touch) {
      draw(continueStroke, touch);
    }
  }

  function end(event) {
    if (findPen(event)) {
      pen.current = null;
    }
  }

  return (
    <View
      accessible
      role="img"
      aria-label={strings.signature.pad}
      style={styles.pad}
      onLayout={({nativeEvent: {layout}}) => {
        frame.current.scale = SIGNATURE_PAD.width / layout.width;
      }}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={placeFrame}
      onResponderStart={start}
      onResponderMove={move}
      onResponderEnd={end}>
      <View style={styles.overlay}>
        <View style={styles.baseline} />
        {path ? <Ink path={path} viewBox={VIEW_BOX} /> : null}
      </View>
    </View>
  );
}
