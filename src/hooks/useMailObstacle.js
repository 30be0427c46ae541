import {useSelector} from 'react-redux';
import {selectSession} from 'store/session/slice';

/** Why the server cannot send this account’s emails: 'noMail', 'unconfirmed', or null. */
export function useMailObstacle() {
  const {account} = useSelector(selectSession);
  if (account?.canMail === false) {
    return 'noMail';
  }
  return account?.verified === false ? 'unconfirmed' : null;
}
