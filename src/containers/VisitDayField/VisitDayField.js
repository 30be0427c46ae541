import DateField from 'common/Field/DateField';
import {Wrap} from 'common/Layout/Layout';
import {useRead} from 'hooks/useRead';
import strings from 'localization/strings';
import {countBookedOn} from 'services/records/due/bookings';
import QuickDays from './QuickDays';

/** The day of a visit to come, with the usual ones a tap away, and how full the chosen one is. */
export default function VisitDayField({
  value,
  hint = strings.booking.loadHint,
  onChange,
  ...props
}) {
  const {data: booked} = useRead(countBookedOn, value ?? '');
  return (
    <DateField
      optional
      value={value}
      onChange={onChange}
      below={
        <Wrap>
          <QuickDays value={value} onChange={onChange} />
        </Wrap>
      }
      hint={value && booked ? strings.booking.load(booked) : hint}
      {...props}
    />
  );
}
