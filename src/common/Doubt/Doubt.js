import {Tap} from 'common/Button/Button';
import Icon from 'common/Icon/Icon';
import {useAnnouncement} from 'common/FieldMessages/useAnnouncement';
import {Small, Strong} from 'common/Text/Text';
import strings from 'localization/strings';
import {View} from 'react-native';
import {useTextScale} from 'theme/textScale';
import styles from './styles';

const words = strings.doubt;

/** The `question` about an entry, and its `choices`, whose values are the text that it becomes. */
export function describeDoubt(text, suggestion) {
  const typed = text.trim();
  return {
    question: words.question(typed, suggestion),
    choices: [
      suggestion && {label: words.use(suggestion), value: suggestion},
      {label: words.keep(typed), value: text},
    ].filter(Boolean),
  };
}

/** "Did you mean 1.4?". `onAnswer` gets the `suggestion` or the typed `text`. */
export default function Doubt({text, suggestion, onAnswer}) {
  const {question, choices} = describeDoubt(text, suggestion);
  useAnnouncement(question);
  // Large text leaves no room for the answers beside the question.
  const scale = useTextScale();
  return (
    <View style={styles.doubt}>
      <Icon name="help-circle" size={20} tone="caution" />
      <Strong
        tone="caution"
        style={[styles.question, {flexBasis: 116 * scale}]}>
        {question}
      </Strong>
      <View style={[styles.answers, {flexBasis: 140 * scale}]}>
        {choices.map(({label, value}) => (
          <Tap
            key={label}
            style={styles.answer}
            onPress={() => onAnswer(value)}>
            <Small tone="ink" style={styles.label}>
              {label}
            </Small>
          </Tap>
        ))}
      </View>
    </View>
  );
}
