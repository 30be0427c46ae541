import strings from 'localization/strings';
import {useState} from 'react';
import {View} from 'react-native';
import {MenuRow} from './Menu';
import styles from './styles';

/** Ends a record's card, and folds away the `MenuRow`s that are rarely needed. */
export default function MoreActions({startOpen = false, children}) {
  const [open, setOpen] = useState(startOpen);
  return (
    <View style={[styles.inCard, styles.underFacts]}>
      <MenuRow
        icon="dots-horizontal"
        endIcon={open ? 'chevron-up' : 'chevron-down'}
        label={strings.moreActions}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
      />
      {open ? children : null}
    </View>
  );
}
