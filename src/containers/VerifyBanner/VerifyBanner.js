import Button from 'common/Button/Button';
import Banner from 'common/Banner/Banner';
import strings from 'localization/strings';
import {useDispatch, useSelector} from 'react-redux';
import {selectSession, verificationRequested} from 'store/session/slice';

const words = strings.account;

/** Shown for as long as the tester's own address is not confirmed, and can be. */
export default function VerifyBanner() {
  const dispatch = useDispatch();
  const {account, verification} = useSelector(selectSession);
  return account?.verified === false && account.canMail !== false ? (
    <Banner
      tone="caution"
      title={words.unverified}
      text={words.unverifiedText(account.email)}>
      {verification ? <Banner {...verification} /> : null}
      <Button
        label={words.sendLink}
        onPress={() => dispatch(verificationRequested())}
      />
    </Banner>
  ) : null;
}
