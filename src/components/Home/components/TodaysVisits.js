import {useNavigation} from '@react-navigation/native';
import Button, {Tap} from 'common/Button/Button';
import Card from 'common/Card/Card';
import Icon from 'common/Icon/Icon';
import {Grow} from 'common/Layout/Layout';
import {Small, Strong} from 'common/Text/Text';
import {formatSite, formatTime, joinParts} from 'domain/index';
import strings from 'localization/strings';
import partition from 'lodash/partition';
import {ROUTES} from 'navigation/routes';
import {useState} from 'react';
import {useLargeText} from 'theme/useLargeText';
import styles from '../styles';

const words = strings.home;

const SHOWN_AT_FIRST = 3;

function getLook({tested, skipped, remaining}) {
  if (remaining > 0) {
    const started = tested + skipped > 0;
    return {
      name: started ? 'circle-half-full' : 'circle-outline',
      tone: 'muted',
    };
  }
  return skipped > 0
    ? {name: 'cancel', tone: 'muted'}
    : {name: 'check-circle', tone: 'pass'};
}

function describeProgress({tested, skipped, remaining}) {
  const all = tested + skipped + remaining;
  const count =
    tested > 0 ? words.tested(tested, all) : strings.deviceCount(all);
  return joinParts([
    (all > 1 || tested > 0) && count,
    skipped > 0 && words.skipped(skipped),
  ]);
}

function Visit({site, customer, booking, ...progress}) {
  const navigation = useNavigation();
  const details = joinParts([describeProgress(progress), booking.note], ' · ');
  const lines = useLargeText() ? 3 : 1;
  const open = () =>
    navigation.navigate(ROUTES.site, {list: 'booked', siteId: site.id});
  return (
    <Tap style={styles.visit} onPress={open}>
      <Icon {...getLook(progress)} />
      <Grow>
        <Strong numberOfLines={lines}>
          {joinParts(
            [booking.time && formatTime(booking.time), customer.name],
            ' · ',
          )}
        </Strong>
        <Small numberOfLines={lines}>
          {joinParts([formatSite(site), site.city])}
        </Small>
        {details ? (
          <Small tone="ink" numberOfLines={2 * lines}>
            {details}
          </Small>
        ) : null}
      </Grow>
      <Icon name="chevron-right" tone="placeholder" />
    </Tap>
  );
}

/** Today's bookings and how far along each is, the unfinished ones first. */
export default function TodaysVisits({visits}) {
  const [showsAll, setShowsAll] = useState(false);
  if (visits.length === 0) {
    return null;
  }
  const [open, done] = partition(visits, visit => visit.remaining > 0);
  const shown = [...open, ...done].slice(
    0,
    showsAll ? visits.length : SHOWN_AT_FIRST,
  );
  return (
    <Card
      title={words.visits}
      aside={<Small>{words.visitsDone(done.length, visits.length)}</Small>}>
      {shown.map(visit => (
        <Visit key={visit.site.id} {...visit} />
      ))}
      {visits.length > SHOWN_AT_FIRST ? (
        <Button
          kind="small"
          label={showsAll ? words.showFewer : words.showAll(visits.length)}
          onPress={() => setShowsAll(!showsAll)}
        />
      ) : null}
    </Card>
  );
}
