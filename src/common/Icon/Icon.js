import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {INKS} from 'theme/index';

/** Always beside a word or inside a labelled control, so screen readers skip it. */
export default function Icon({name, size = 24, tone = 'ink'}) {
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={INKS[tone]}
      aria-hidden
    />
  );
}
