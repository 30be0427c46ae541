import {Tap} from 'common/Button/Button';
import {guardLastTouch} from 'common/DoubleTapGuard/doubleTap';
import Icon from 'common/Icon/Icon';
import {Grow} from 'common/Layout/Layout';
import {Body, Small} from 'common/Text/Text';
import strings from 'localization/strings';
import {useState} from 'react';
import {Keyboard} from 'react-native';
import DropDownPicker from 'react-native-dropdown-picker';
import {useWide} from 'theme/useWide';
import styles from './styles';

const Arrow = () => <Icon name="chevron-down" tone="muted" />;

function Option({item, isSelected, onPress}) {
  return (
    <Tap
      role="radio"
      aria-checked={isSelected}
      style={[styles.option, isSelected && styles.chosenOption]}
      onPress={item.onPress ?? (() => onPress(item))}>
      <Grow>
        <Body>{item.label}</Body>
      </Grow>
      {item.onPress ? <Arrow /> : null}
      {isSelected ? <Icon name="check" /> : null}
    </Tap>
  );
}

const Close = () => <Small tone="ink">{strings.close}</Small>;
const NoOptions = () => <Body style={styles.option}>{strings.noOptions}</Body>;

const LOOK = {
  ArrowDownIconComponent: Arrow,
  ArrowUpIconComponent: Arrow,
  CloseIconComponent: Close,
  ListEmptyComponent: NoOptions,
  renderListItem: Option,
  // The list's title takes `textStyle`; the other two set the field's own text back.
  textStyle: styles.optionsTitle,
  labelStyle: styles.text,
  placeholderStyle: [styles.text, styles.placeholder],
  searchContainerStyle: styles.optionsHeader,
  closeIconContainerStyle: styles.closeOptions,
};

const AS_DIALOG = {transparent: true, presentationStyle: 'overFullScreen'};

/**
 * A drop-down of `{value, label}`. Its list takes a phone's whole screen, so that
 * every choice can be reached from anywhere in a form, at any text size.
 * `compact` shows the arrow alone. An option with its own `onPress` leaves the list open.
 */
export default function DropDown({
  label,
  options,
  value = null,
  invalid,
  compact,
  onChange,
}) {
  const [open, setOpen] = useState(false);
  const isWide = useWide();
  const chosen = options.find(option => option.value === value);
  const placeholder = compact ? '' : strings.choose;
  return (
    <DropDownPicker
      {...LOOK}
      listMode="MODAL"
      dropDownDirection="BOTTOM"
      modalTitle={label}
      modalProps={{'aria-label': label, ...(isWide && AS_DIALOG)}}
      modalContentContainerStyle={isWide ? styles.wideOptions : styles.options}
      open={open}
      setOpen={next => {
        guardLastTouch();
        setOpen(next);
      }}
      onOpen={Keyboard.dismiss}
      items={options}
      value={value}
      onSelectItem={option => onChange(option.value)}
      placeholder={placeholder}
      props={{
        // On a phone, its TouchableOpacity drops `role`.
        accessibilityRole: 'button',
        'aria-label': chosen ? `${label}: ${chosen.label}` : label,
      }}
      containerStyle={compact && styles.compactDropDown}
      style={[styles.dropDown, invalid && styles.invalid]}
      arrowIconContainerStyle={compact && styles.loneArrow}
    />
  );
}
