import {Tap} from 'common/Button/Button';
import Icon from 'common/Icon/Icon';
import {Grow, Spread} from 'common/Layout/Layout';
import {Small} from 'common/Text/Text';
import BookingPill from 'containers/Pills/BookingPill';
import strings from 'localization/strings';
import styles from './styles';

export default function VisitRow({visit, onPress}) {
  const {note} = visit.booking;
  return (
    <Tap style={styles.visit} onPress={onPress}>
      <Grow>
        <Spread>
          <BookingPill visit={visit} />
          <Small>{strings.deviceCount(visit.awaitedIds.length)}</Small>
        </Spread>
        {note ? <Small tone="ink">{note}</Small> : null}
      </Grow>
      <Icon name="chevron-right" tone="placeholder" />
    </Tap>
  );
}
