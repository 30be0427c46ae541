import {useNavigation} from '@react-navigation/native';
import FadeIn from 'common/FadeIn/FadeIn';
import {Tap} from 'common/Button/Button';
import Icon from 'common/Icon/Icon';
import {Row} from 'common/Layout/Layout';
import {Figure, Small, Strong} from 'common/Text/Text';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {View} from 'react-native';
import {tones} from 'theme/index';
import {useLargeText} from 'theme/useLargeText';
import styles from '../styles';

const LABELS = {...strings.home.tiles, toFile: strings.filing.toFile};

const dueList = list => [ROUTES.due, {list}];

/** In the order of the grid. A tile wears its `tone` only while it counts something. */
const TILES = {
  overdue: {icon: 'calendar-alert', tone: 'caution', to: dueList('overdue')},
  soon: {icon: 'calendar-clock', tone: 'chosen', to: dueList('soon')},
  failed: {icon: 'wrench-outline', tone: 'fail', to: dueList('failed')},
  drafts: {icon: 'pencil-outline', tone: 'chosen', to: [ROUTES.drafts]},
  toFile: {icon: 'bank-outline', tone: 'chosen', to: [ROUTES.toFile]},
  gauges: {icon: 'gauge', tone: 'caution', to: [ROUTES.gauges, {only: 'due'}]},
};

/** Lesser counts, which share one strip under the tiles. */
const STRIP = {
  booked: {tone: 'chosen', to: dueList('booked')},
  missed: {tone: 'caution', to: dueList('missed')},
  undated: {tone: 'chosen', to: dueList('undated')},
};

function TileTap({name, count, to, ...props}) {
  const navigation = useNavigation();
  return (
    <Tap
      aria-label={`${LABELS[name]}: ${count}`}
      onPress={() => navigation.navigate(...to)}
      {...props}
    />
  );
}

function Tile({icon, tone, ...tile}) {
  const {name, count} = tile;
  const ink = count > 0 ? tone : 'placeholder';
  return (
    <TileTap {...tile} style={[styles.tile, useLargeText() && styles.alone]}>
      <Row style={styles.spread}>
        <FadeIn key={count}>
          <Figure tone={ink}>{strings.count(count)}</Figure>
        </FadeIn>
        <View
          style={[
            styles.disc,
            count > 0 && {backgroundColor: tones[tone].ground},
          ]}>
          <Icon name={icon} size={20} tone={ink} />
        </View>
      </Row>
      <Small tone={count > 0 ? 'ink' : 'muted'}>{LABELS[name]}</Small>
    </TileTap>
  );
}

function StripCell({tone, ...tile}) {
  const {name, count} = tile;
  return (
    <TileTap {...tile} style={[styles.cell, useLargeText() && styles.alone]}>
      <Strong tone={count > 0 ? tone : 'placeholder'}>
        {strings.count(count)}
      </Strong>
      <Small style={styles.centred}>{LABELS[name]}</Small>
    </TileTap>
  );
}

/** Every tile keeps its place and size at any count, so a thumb learns where it is. A new account has none. */
export default function Tiles({counts}) {
  if (counts.empty && !Object.keys(TILES).some(name => counts[name] > 0)) {
    return null;
  }
  const draw = (Part, tiles) =>
    Object.entries(tiles).map(([name, tile]) => (
      <Part key={name} name={name} count={counts[name]} {...tile} />
    ));
  return (
    <FadeIn style={styles.tiles}>
      {draw(Tile, TILES)}
      <View style={styles.strip}>{draw(StripCell, STRIP)}</View>
    </FadeIn>
  );
}
