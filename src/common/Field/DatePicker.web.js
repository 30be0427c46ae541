import {isDay, toFullYear, toLocalDay} from 'domain/index';
import {useState} from 'react';
import {radius, space, type} from 'theme/index';
import InputWithButton from './InputWithButton';
import DateDisplay from './DateDisplay';

const overlay = visible => ({
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  padding: space.m,
  border: 0,
  borderRadius: radius.card,
  fontFamily: type.body.fontFamily,
  fontSize: type.body.fontSize,
  opacity: Number(visible),
});

/**
 * The browser's date input, laid over the field. It shows only while it is
 * being typed in, because it writes the month as a number.
 */
export default function DatePicker({
  label,
  captioned,
  value,
  invalid,
  beside,
  onChange,
}) {
  const [typed, setTyped] = useState(null);

  function change({target}) {
    setTyped(current => (current === null ? null : target.value));
    onChange(isDay(target.value) ? target.value : null);
  }

  // The browser takes a typed 27 as the year 0027.
  function finish({target}) {
    const day = target.value.replace(/^00(\d\d)/, (padded, year) =>
      toFullYear(year, toLocalDay(new Date())),
    );
    if (day !== target.value && isDay(day)) {
      onChange(day);
    }
    setTyped(null);
  }

  return (
    <InputWithButton button={beside}>
      <DateDisplay
        caption={captioned && label}
        value={value}
        invalid={invalid}
      />
      <input
        type="date"
        min="1900-01-01"
        max="2199-12-31"
        aria-label={label}
        aria-invalid={invalid}
        value={typed ?? value ?? ''}
        onFocus={() => setTyped(value ?? '')}
        onBlur={finish}
        onClick={({target}) => target.showPicker()}
        onChange={change}
        style={overlay(typed !== null)}
      />
    </InputWithButton>
  );
}
