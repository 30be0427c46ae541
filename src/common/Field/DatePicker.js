import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import Button, {Tap} from 'common/Button/Button';
import {instantAt, toLocalDay} from 'domain/index';
import strings from 'localization/strings';
import {useState} from 'react';
import {Keyboard, Platform} from 'react-native';
import {colors} from 'theme/index';
import InputWithButton from './InputWithButton';
import DateDisplay, {formatDateValue} from './DateDisplay';

/** The system's calendar: a dialog on Android, and under the field on iOS. */
export default function DatePicker({
  label,
  captioned,
  value,
  invalid,
  beside,
  onChange,
}) {
  const [unfolded, setUnfolded] = useState(false);
  const calendar = {
    mode: 'date',
    value: value ? new Date(instantAt(value, 12)) : new Date(),
    onValueChange: (event, date) => onChange(toLocalDay(date)),
  };

  function open() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open(calendar);
    } else {
      setUnfolded(!unfolded);
    }
  }

  // iOS reports no change when the day that it opened on is tapped.
  function accept() {
    onChange(toLocalDay(calendar.value));
    setUnfolded(false);
  }

  return (
    <>
      <InputWithButton button={beside}>
        <Tap aria-label={`${label}: ${formatDateValue(value)}`} onPress={open}>
          <DateDisplay
            caption={captioned && label}
            value={value}
            invalid={invalid}
          />
        </Tap>
      </InputWithButton>
      {unfolded ? (
        <>
          <DateTimePicker
            {...calendar}
            display="inline"
            themeVariant="light"
            accentColor={colors.action}
          />
          <Button label={strings.done} onPress={accept} />
        </>
      ) : null}
    </>
  );
}
