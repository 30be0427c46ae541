import Button from 'common/Button/Button';
import strings from 'localization/strings';
import {useState} from 'react';
import WithdrawSheet from './WithdrawSheet';

export default function WithdrawButton(props) {
  const [withdrawing, setWithdrawing] = useState(false);
  return (
    <>
      <Button
        icon="cancel"
        label={strings.report.withdrawal.open}
        onPress={() => setWithdrawing(true)}
      />
      {withdrawing ? (
        <WithdrawSheet {...props} onClose={() => setWithdrawing(false)} />
      ) : null}
    </>
  );
}
