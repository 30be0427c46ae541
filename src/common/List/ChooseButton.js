import Button, {IconButton} from 'common/Button/Button';
import {useWideScreen} from 'common/Screen/WideScreen';
import strings from 'localization/strings';
import styles from './styles';

/** For a title bar: turns a `useChoice` on and off. */
export default function ChooseButton({choice}) {
  const props = choice.isOn
    ? {icon: 'close', label: strings.list.stopChoosing, onPress: choice.stop}
    : {
        icon: 'checkbox-multiple-marked-outline',
        label: strings.list.choose,
        onPress: choice.start,
      };
  return useWideScreen() ? (
    <Button kind="small" style={styles.centred} {...props} />
  ) : (
    <IconButton {...props} />
  );
}
