import Button from 'common/Button/Button';
import EmptyState from 'common/EmptyState/EmptyState';
import strings from 'localization/strings';
import {ActivityIndicator, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {reloadApp} from 'services/installation';
import {selectSession, startRetried} from 'store/session/slice';
import {colors} from 'theme/index';
import styles from './styles';

/** Shown until the session and its database are open, or why they are not. */
export default function Starting() {
  const dispatch = useDispatch();
  const {problem} = useSelector(selectSession);
  return (
    <View style={styles.screen}>
      {problem ? (
        <EmptyState
          icon="alert-outline"
          title={strings.startup.blocked}
          text={problem}>
          <Button
            kind="filled"
            label={strings.retry}
            onPress={reloadApp ?? (() => dispatch(startRetried()))}
          />
        </EmptyState>
      ) : (
        <ActivityIndicator aria-label={strings.loading} color={colors.action} />
      )}
    </View>
  );
}
