import {Chip} from 'common/Choices/Choices';
import DateField from 'common/Field/DateField';
import {Wrap} from 'common/Layout/Layout';
import {plusDays} from 'domain/index';
import {useRead} from 'hooks/useRead';
import {useToday} from 'hooks/useToday';
import strings from 'localization/strings';
import {countBookedOn} from 'services/records/due/bookings';

/** The day of a visit to come, with the usual ones a tap away, and how full the chosen one is. */
export default function VisitDayField({
  value,
  hint = strings.booking.loadHint,
  onChange,
  ...props
}) {
  const today = useToday();
  const {data: booked} = useRead(countBookedOn, value ?? '');
  const chips = Object.entries(strings.booking.quickDays).map(
    ([ahead, label]) => {
      const day = plusDays(today, Number(ahead));
      return (
        <Chip
          key={label}
          role="radio"
          label={label}
          checked={day === value}
          onPress={() => onChange(day)}
        />
      );
    },
  );
  return (
    <DateField
      optional
      value={value}
      onChange={onChange}
      below={<Wrap>{chips}</Wrap>}
      hint={value && booked ? strings.booking.load(booked) : hint}
      {...props}
    />
  );
}
