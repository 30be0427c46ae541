import Button from 'common/Button/Button';
import EmptyState from 'common/EmptyState/EmptyState';
import strings from 'localization/strings';
import {ActivityIndicator} from 'react-native';
import {colors} from 'theme/index';
import Screen from './Screen';
import styles from './styles';

export const isReady = query => Boolean(query.data) && !query.error;

/** Stands in for content whose query is reading, has failed or found nothing. */
export default function LoadingOrError({query}) {
  if (query.error) {
    return (
      <EmptyState
        icon="database-alert-outline"
        title={strings.notRead}
        text={query.error.message}>
        <Button label={strings.retry} onPress={query.refetch} />
      </EmptyState>
    );
  }
  return query.data === null ? (
    <EmptyState icon="file-question-outline" {...strings.gone} />
  ) : (
    <ActivityIndicator
      aria-label={strings.loading}
      color={colors.action}
      style={styles.spinner}
    />
  );
}

export function LoadingOrErrorScreen({title, query}) {
  return (
    <Screen title={title}>
      <LoadingOrError query={query} />
    </Screen>
  );
}
