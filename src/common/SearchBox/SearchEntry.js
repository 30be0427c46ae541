import {useNavigation} from '@react-navigation/native';
import {Tap} from 'common/Button/Button';
import Icon from 'common/Icon/Icon';
import {useWideScreen} from 'common/Screen/WideScreen';
import {Body} from 'common/Text/Text';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import styles from './styles';

/** Looks like a search box, and opens the Search screen. */
export default function SearchEntry() {
  const navigation = useNavigation();
  return (
    <Tap
      dataSet={{search: true}}
      style={[styles.entry, useWideScreen() && styles.besideTitle]}
      onPress={() => navigation.navigate(ROUTES.search)}>
      <Icon name="magnify" tone="muted" />
      <Body tone="placeholder">{strings.search.label}</Body>
    </Tap>
  );
}
