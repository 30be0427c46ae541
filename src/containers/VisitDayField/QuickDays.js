import {Chip} from 'common/Choices/Choices';
import {plusDays} from 'domain/index';
import {useToday} from 'hooks/useToday';
import strings from 'localization/strings';

/** A chip for each of the days that a visit is usually booked for. */
export default function QuickDays({value, style, onChange}) {
  const today = useToday();
  return Object.entries(strings.booking.quickDays).map(([ahead, label]) => {
    const day = plusDays(today, Number(ahead));
    return (
      <Chip
        key={label}
        role="radio"
        label={label}
        checked={day === value}
        style={style}
        onPress={() => onChange(day)}
      />
    );
  });
}
