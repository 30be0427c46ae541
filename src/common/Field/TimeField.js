import {ChipChoices} from 'common/Choices/Choices';
import {getAppLocale, joinTime, splitTime, US_LOCALE} from 'domain/index';
import strings from 'localization/strings';
import {useState} from 'react';
import TextField from './TextField';

const words = strings.time;

/** A number pad has no letters, so AM or PM is a choice beside the digits. */
function TwelveHourField({value, onChange, ...props}) {
  // An empty value has no AM or PM, and retyping the digits must not change it.
  const [lastPeriod, setLastPeriod] = useState('AM');
  const {digits, period = lastPeriod} = splitTime(value ?? '');
  function change(parts) {
    setLastPeriod(parts.period);
    onChange(joinTime(parts));
  }
  return (
    <TextField
      {...props}
      value={digits}
      onChange={text => change({digits: text, period})}
      beside={
        <ChipChoices
          label={words.period}
          options={words.periods}
          value={period}
          onChange={chosen => change({digits, period: chosen})}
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
