import {ChipChoices} from 'common/Choices/Choices';
import {
  getAppLocale,
  guessPeriod,
  joinTime,
  splitTime,
  US_LOCALE,
} from 'domain/index';
import strings from 'localization/strings';
import {useState} from 'react';
import TextField from './TextField';

const words = strings.time;

/** A number pad has no letters, so AM or PM is a choice beside the digits. Until it is made, it is guessed. */
function TwelveHourField({value, onChange, ...props}) {
  // An empty value has no AM or PM, and retyping the digits must not change one that was chosen.
  const [last, setLast] = useState({text: '', period: 'AM', isGuess: true});
  const {digits, period = last.period} = splitTime(value ?? '');
  function change(parts, isGuess) {
    const text = joinTime(parts);
    setLast({text, period: parts.period, isGuess});
    onChange(text);
  }
  function type(text) {
    const isGuess =
      last.isGuess && last.text === (value ?? '') && !/[ap]/i.test(text);
    change(
      {digits: text, period: isGuess ? guessPeriod(text) : period},
      isGuess,
    );
  }
  return (
    <TextField
      {...props}
      value={digits}
      onChange={type}
      beside={
        <ChipChoices
          label={words.period}
          options={words.periods}
          value={period}
          onChange={chosen => change({digits, period: chosen}, false)}
        />
      }
    />
  );
}

/** A time of day. Its value is text, which `parseTime` reads. */
export default function TimeField(props) {
  const Control = getAppLocale() === US_LOCALE ? TwelveHourField : TextField;
  return <Control kind="decimal" maxLength={8} hint={words.hint} {...props} />;
}
