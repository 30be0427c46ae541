import strings from 'localization/strings';
import {useSelector} from 'react-redux';
import {selectSession} from 'store/session/slice';

/** Gives a function that says why an email with a hold-up (see `readHoldUp`) has not gone. */
export function useHoldUpText() {
  const {account} = useSelector(selectSession);
  return holdUp =>
    strings.email.waitsFor[
      holdUp === 'connection' && account?.verified === false
        ? 'confirmation'
        : holdUp
    ];
}
