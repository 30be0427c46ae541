import Button from 'common/Button/Button';
import EmptyState from 'common/EmptyState/EmptyState';
import strings from 'localization/strings';
import {ActivityIndicator, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {takeOverFromOtherTab} from 'services/database/tabLock';
import {reloadApp} from 'services/installation';
import {selectSession, startRetried} from 'store/session/slice';
import {colors} from 'theme/index';
import styles from './styles';

function Problem({problem}) {
  const dispatch = useDispatch();
  const {title, text, action} = strings.startup.otherTab;
  return problem === title ? (
    <EmptyState icon="tab" title={title} text={text}>
      <Button kind="filled" label={action} onPress={takeOverFromOtherTab} />
    </EmptyState>
  ) : (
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
  );
}

/** Shown until the session and its database are open, or why they are not. */
export default function Starting() {
  const {problem} = useSelector(selectSession);
  return (
    <View style={styles.screen}>
      {problem ? (
        <Problem problem={problem} />
      ) : (
        <ActivityIndicator aria-label={strings.loading} color={colors.action} />
      )}
    </View>
  );
}
