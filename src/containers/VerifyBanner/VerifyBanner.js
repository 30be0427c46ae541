import Button from 'common/Button/Button';
import Banner from 'common/Banner/Banner';
import {useMailObstacle} from 'hooks/useMailObstacle';
import strings from 'localization/strings';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {getAccountApi} from 'services/account';
import {selectSession} from 'store/session/slice';

const words = strings.account;

/** Shown while the tester's own address can be confirmed, and `withPending` a new one too. */
export default function VerifyBanner({withPending}) {
  const {account} = useSelector(selectSession);
  const [answer, setAnswer] = useState(null);
  const isPending = withPending && account?.pendingEmail;
  const isUnconfirmed = useMailObstacle() === 'unconfirmed';

  function mailLink() {
    setAnswer(null);
    return getAccountApi()
      .mailVerification()
      .then(() => setAnswer({tone: 'pass', text: words.linkSent}))
      .catch(error => setAnswer({tone: 'fail', text: error.message}));
  }

  return isPending || isUnconfirmed ? (
    <Banner
      tone="caution"
      title={words.unverified}
      text={(isPending ? words.pendingText : words.unverifiedText)(account)}>
      {answer ? <Banner {...answer} /> : null}
      <Button label={words.sendLink} onPress={mailLink} />
    </Banner>
  ) : null;
}
