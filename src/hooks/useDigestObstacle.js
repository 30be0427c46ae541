import {useSelector} from 'react-redux';
import {selectSession} from 'store/session/slice';

/** Why the daily email cannot come, even if it is asked for: 'noMail', 'unconfirmed', or null. */
export function useDigestObstacle() {
  const {account} = useSelector(selectSession);
  if (account?.canMail === false) {
    return 'noMail';
  }
  return account?.verified === false ? 'unconfirmed' : null;
}
