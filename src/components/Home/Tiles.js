import {useNavigation} from '@react-navigation/native';
import Appear from 'common/Appear/Appear';
import {Tap} from 'common/Button/Button';
import Icon from 'common/Icon/Icon';
import {Row} from 'common/Layout/Layout';
import {Figure, Small} from 'common/Text/Text';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {View} from 'react-native';
import {tones} from 'theme/index';
import {useTextScale} from 'theme/textScale';
import styles from './styles';

const TILES = {
  overdue: {
    icon: 'calendar-alert',
    tone: 'fail',
    to: [ROUTES.due, {list: 'overdue'}],
  },
  soon: {
    icon: 'calendar-clock',
    tone: 'caution',
    to: [ROUTES.due, {list: 'soon'}],
  },
  failed: {
    icon: 'wrench-outline',
    tone: 'fail',
    to: [ROUTES.due, {list: 'failed'}],
  },
  drafts: {icon: 'pencil-outline', tone: 'accent', to: [ROUTES.drafts]},
  gauges: {icon: 'gauge', tone: 'caution', to: [ROUTES.gauges, {only: 'due'}]},
};

function Tile({name, count}) {
  const navigation = useNavigation();
  const flexBasis = 140 * useTextScale();
  const {icon, to} = TILES[name];
  const tone = count > 0 ? TILES[name].tone : 'neutral';
  const label = strings.home.tiles[name];
  return (
    <Tap
      aria-label={`${label}: ${count}`}
      style={[styles.tile, {flexBasis}]}
      onPress={() => navigation.navigate(...to)}>
      <Row style={styles.tileTop}>
        <Appear key={count}>
          <Figure tone={tone}>{strings.count(count)}</Figure>
        </Appear>
        <View style={[styles.disc, {backgroundColor: tones[tone].ground}]}>
          <Icon name={icon} size={22} tone={tone} />
        </View>
      </Row>
      <Small tone="ink">{label}</Small>
    </Tap>
  );
}

/** With no customers yet, only a tile that counts something is shown. */
export default function Tiles({counts}) {
  const names = Object.keys(TILES).filter(
    name => !counts.empty || counts[name] > 0,
  );
  return names.length > 0 ? (
    <Appear style={styles.tiles}>
      {names.map(name => (
        <Tile key={name} name={name} count={counts[name]} />
      ))}
    </Appear>
  ) : null;
}
