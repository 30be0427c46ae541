import {useWindowDimensions} from 'react-native';
import {useTextScale} from './textScale';

const WIDE = 960;

/** Whether there is room for a table or two columns. Larger text needs more. */
export const useWide = () =>
  useWindowDimensions().width / useTextScale() >= WIDE;
