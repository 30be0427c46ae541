import {Platform} from 'react-native';

/** RCTTextInputComponentView.mm: a number pad that is given a return key gets a bar to hold it. */
export const hasToolbar = ({props}) =>
  Platform.OS === 'ios' &&
  ['decimal', 'numeric', 'tel'].includes(props.inputMode) &&
  Boolean(props.enterKeyHint ?? props.returnKeyType);
