import {useMailObstacle} from 'hooks/useMailObstacle';
import strings from 'localization/strings';

/** Gives a function that says why an email with a hold-up (see `readHoldUp`) has not gone. */
export function useHoldUpText() {
  const obstacle = useMailObstacle();
  return holdUp =>
    strings.email.waitsFor[
      holdUp === 'connection' && obstacle === 'unconfirmed'
        ? 'confirmation'
        : holdUp
    ];
}
