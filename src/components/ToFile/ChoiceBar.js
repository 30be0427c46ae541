import Button from 'common/Button/Button';
import {Wrap} from 'common/Layout/Layout';
import {Body} from 'common/Text/Text';
import strings from 'localization/strings';
import styles from './styles';

const words = strings.filing;

export default function ChoiceBar({chosen, all, onChooseAll}) {
  return (
    <Wrap style={styles.spread}>
      <Body aria-live="polite">{words.chosen(chosen.length)}</Body>
      <Button
        kind="plain"
        label={all ? words.chooseNone : words.chooseAll}
        onPress={() => onChooseAll(!all)}
      />
    </Wrap>
  );
}
