import FadeIn from 'common/FadeIn/FadeIn';
import Icon from 'common/Icon/Icon';
import {Small} from 'common/Text/Text';
import {createContext, useContext, useLayoutEffect} from 'react';
import {View} from 'react-native';
import {tones} from 'theme/index';
import {useTextScale} from 'theme/textScale';
import styles, {LINE_HEIGHT} from './styles';
import {useAnnouncement} from './useAnnouncement';

/** Holds a function to call when an error comes into view. It gives one to call when the error has gone. */
export const ErrorShownContext = createContext(null);

function Line({text, tone}) {
  useAnnouncement(text);
  return (
    <FadeIn style={styles.line}>
      <Icon name={tones[tone].icon} size={18} tone={tone} />
      <Small tone={tone}>{text}</Small>
    </FadeIn>
  );
}

/**
 * The errors and warnings under a field, read out as they come; otherwise its
 * `hint`. It holds room for `reserve` lines, so that they push nothing down.
 */
export default function FieldMessages({
  error,
  warnings = [],
  hint,
  reserve = 0,
}) {
  const scale = useTextScale();
  const noteShown = useContext(ErrorShownContext);
  useLayoutEffect(
    () => (error ? noteShown?.() : undefined),
    [error, noteShown],
  );
  const lines = [
    error && {text: error, tone: 'fail'},
    ...warnings.map(text => text && {text, tone: 'caution'}),
  ].filter(Boolean);
  // Larger text wraps, so each message needs more lines as well as taller ones.
  const minHeight = reserve * LINE_HEIGHT * scale * Math.ceil(scale - 0.05);
  return (
    <View style={{minHeight}}>
      <View aria-live="polite">
        {lines.map(line => (
          <Line key={line.text} {...line} />
        ))}
      </View>
      {hint && lines.length < Math.max(reserve, 1) ? (
        <Small>{hint}</Small>
      ) : null}
    </View>
  );
}
