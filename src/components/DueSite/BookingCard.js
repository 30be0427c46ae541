import Card from 'common/Card/Card';
import {Row} from 'common/Layout/Layout';
import BookingPill from 'containers/Pills/BookingPill';
import VisitDayField from 'containers/VisitDayField/VisitDayField';
import {visitDaySchemaOn} from 'domain/index';
import {useToday} from 'hooks/useToday';
import {useWrite} from 'hooks/useWrite';
import strings from 'localization/strings';
import {useState} from 'react';
import {bookVisit} from 'services/records/due/bookings';
import styles from './styles';

/** "Booked for" a day, which is saved as soon as it is chosen. */
export default function BookingCard({visit: {site, booking, wanted}}) {
  const today = useToday();
  const write = useWrite();
  const [error, setError] = useState();
  const isAhead = booking?.bookedFor && booking.bookedFor >= today;
  const isMissed = booking?.state === 'missed';

  function book(day) {
    const checked = visitDaySchemaOn(today).safeParse(day);
    setError(checked.error?.issues[0].message);
    if (checked.success) {
      const dueKeys = wanted.map(device => device.dueKey);
      write(bookVisit, {siteId: site.id, bookedFor: day, dueKeys, today});
    }
  }

  return (
    <Card style={styles.card}>
      {isMissed ? (
        <Row>
          <BookingPill booking={booking} />
        </Row>
      ) : null}
      <VisitDayField
        label={strings.booking.bookedFor}
        value={isAhead || isMissed ? booking.bookedFor : null}
        error={error}
        onChange={book}
      />
    </Card>
  );
}
