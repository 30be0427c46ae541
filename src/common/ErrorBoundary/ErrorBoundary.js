import Button from 'common/Button/Button';
import EmptyState from 'common/EmptyState/EmptyState';
import {Small} from 'common/Text/Text';
import strings from 'localization/strings';
import {ErrorBoundary as Boundary} from 'react-error-boundary';
import {ScrollView} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {appVersion} from 'services/installation';
import styles from './styles';

const words = strings.screenError;

// It uses no navigation and no records, since either may be what failed.
function ErrorScreen({error, resetErrorBoundary}) {
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView role="main" contentContainerStyle={styles.content}>
        <EmptyState icon="alert-outline" title={words.title} text={words.text}>
          <Button
            kind="filled"
            label={words.home}
            onPress={() => resetErrorBoundary()}
          />
          <Small tone="muted" selectable style={styles.details}>
            {`${strings.appVersion(appVersion())}\n${error}`}
          </Small>
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

/**
 * Shows a render error, with a button that calls `onGoHome` and then draws the
 * children again. Sync and writes under way go on meanwhile.
 */
export default function ErrorBoundary({onGoHome, children}) {
  return (
    <Boundary FallbackComponent={ErrorScreen} onReset={onGoHome}>
      {children}
    </Boundary>
  );
}
