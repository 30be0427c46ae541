import {useNavigation} from '@react-navigation/native';
import Banner from 'common/Banner/Banner';
import Button from 'common/Button/Button';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import WithdrawButton from './WithdrawButton';

const words = strings.sync.twins;

/** That another phone has its own draft or report of this test, with the ways to settle it. */
export default function TwinsBanner({report, current, state, twins}) {
  const navigation = useNavigation();
  return twins.length === 0 ? null : (
    <Banner tone="caution" text={words.notice}>
      <Button
        label={words.compare}
        onPress={() => navigation.navigate(ROUTES.sync, {}, {pop: true})}
      />
      {state === 'standing' && twins.some(it => it.status === 'complete') && (
        <WithdrawButton report={report} history={current.history} />
      )}
    </Banner>
  );
}
