import Button from 'common/Button/Button';
import {Wrap} from 'common/Layout/Layout';
import {useWideScreen} from 'common/Screen/WideScreen';
import {Small, Strong} from 'common/Text/Text';
import strings from 'localization/strings';
import {View} from 'react-native';
import styles from './styles';

const words = strings.list;

/** Counts the chosen rows, beside what can be done with them. */
export default function ChoiceBar({choice, children}) {
  const {ids, total, error} = choice;
  const hasAll = total > 0 && ids.length === total;
  const isWide = useWideScreen();
  return (
    <View style={styles.choiceBar}>
      <View style={isWide ? styles.wideChoiceContent : styles.choiceContent}>
        <Wrap style={styles.choiceCount}>
          <Strong aria-live="polite">{words.chosen(ids.length)}</Strong>
          <Button
            kind="small"
            label={hasAll ? words.chooseNone : words.chooseAll}
            disabled={!total}
            onPress={hasAll ? choice.start : choice.chooseAll}
          />
        </Wrap>
        {error ? <Small tone="fail">{error.message}</Small> : null}
        <View style={isWide && styles.wideActions}>{children}</View>
      </View>
    </View>
  );
}
