import {Wrap} from 'common/Layout/Layout';
import {Small} from 'common/Text/Text';
import QuickDays from 'containers/VisitDayField/QuickDays';
import {useWrite} from 'hooks/useWrite';
import strings from 'localization/strings';
import {bookSuggested} from 'services/records/due/bookingEdits';
import styles from './styles';

const words = strings.booking;

/** Books a site's suggested devices in one tap. `filter` is that of `listSuggested`. */
export default function QuickBooking({filter}) {
  const write = useWrite();
  return (
    <>
      <Small style={styles.caption}>{words.quickBook}</Small>
      <Wrap role="radiogroup" aria-label={words.quickBook}>
        <QuickDays
          style={styles.way}
          onChange={bookedFor => write(bookSuggested, filter, {bookedFor})}
        />
      </Wrap>
    </>
  );
}
