import {useTextScale} from 'theme/textScale';
import {useWideScreen} from './WideScreen';

const LINE_LETTERS = {narrow: 18, wide: 60};

/** Whether a title bar of so many `lines` may cut a title short, so that the screen has to give it whole. */
export function useLongTitle(title, lines = 1) {
  const room = lines * LINE_LETTERS[useWideScreen() ? 'wide' : 'narrow'];
  return title.length * useTextScale() > room;
}
