import {useNavigation} from '@react-navigation/native';
import FadeIn from 'common/FadeIn/FadeIn';
import {Tap} from 'common/Button/Button';
import Icon from 'common/Icon/Icon';
import {Row} from 'common/Layout/Layout';
import {Figure, Small} from 'common/Text/Text';
import strings from 'localization/strings';
import partition from 'lodash/partition';
import {ROUTES} from 'navigation/routes';
import {View} from 'react-native';
import {tones} from 'theme/index';
import {useTextScale} from 'theme/textScale';
import styles from '../styles';

const LABELS = {...strings.home.tiles, toFile: strings.filing.toFile};

const dueList = list => [ROUTES.due, {list}];

/** A tile is large if it has a `tone` and counts something. An `optional` one is hidden at zero. */
const TILES = {
  overdue: {icon: 'calendar-alert', tone: 'caution', to: dueList('overdue')},
  soon: {icon: 'calendar-clock', tone: 'neutral', to: dueList('soon')},
  failed: {icon: 'wrench-outline', tone: 'fail', to: dueList('failed')},
  missed: {
    icon: 'calendar-remove',
    tone: 'caution',
    to: dueList('missed'),
    optional: true,
  },
  drafts: {icon: 'pencil-outline', tone: 'neutral', to: [ROUTES.drafts]},
  toFile: {
    icon: 'bank-outline',
    tone: 'neutral',
    to: [ROUTES.toFile],
    optional: true,
  },
  gauges: {icon: 'gauge', tone: 'caution', to: [ROUTES.gauges, {only: 'due'}]},
  booked: {to: dueList('booked'), optional: true},
  undated: {to: dueList('undated'), optional: true},
};

function TileTap({name, count, ...props}) {
  const navigation = useNavigation();
  return (
    <Tap
      aria-label={`${LABELS[name]}: ${count}`}
      onPress={() => navigation.navigate(...TILES[name].to)}
      {...props}
    />
  );
}

function LargeTile({name, count}) {
  const flexBasis = 140 * useTextScale();
  const {icon, tone} = TILES[name];
  return (
    <TileTap name={name} count={count} style={[styles.tile, {flexBasis}]}>
      <Row style={styles.spread}>
        <FadeIn key={count}>
          <Figure tone={tone === 'neutral' ? 'ink' : tone}>
            {strings.count(count)}
          </Figure>
        </FadeIn>
        <View style={[styles.disc, {backgroundColor: tones[tone].ground}]}>
          <Icon name={icon} size={22} tone={tone} />
        </View>
      </Row>
      <Small tone="ink">{LABELS[name]}</Small>
    </TileTap>
  );
}

function SmallTile({name, count}) {
  return (
    <TileTap name={name} count={count} style={styles.smallTile}>
      <Small>{LABELS[name]}</Small>
      <Small tone={count > 0 ? 'ink' : 'muted'}>{strings.count(count)}</Small>
    </TileTap>
  );
}

/** What needs doing comes first. With no customers yet, nothing at zero is shown. */
export default function Tiles({counts}) {
  const shown = Object.keys(TILES).filter(
    name => counts[name] > 0 || !(counts.empty || TILES[name].optional),
  );
  const [large, small] = partition(
    shown,
    name => counts[name] > 0 && TILES[name].tone,
  );
  return (
    <>
      {large.length > 0 ? (
        <FadeIn style={styles.tiles}>
          {large.map(name => (
            <LargeTile key={name} name={name} count={counts[name]} />
          ))}
        </FadeIn>
      ) : null}
      {small.length > 0 ? (
        <View style={styles.smallTiles}>
          {small.map(name => (
            <SmallTile key={name} name={name} count={counts[name]} />
          ))}
        </View>
      ) : null}
    </>
  );
}
