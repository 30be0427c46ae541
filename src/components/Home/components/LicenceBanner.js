import {useNavigation} from '@react-navigation/native';
import Button from 'common/Button/Button';
import Banner from 'common/Banner/Banner';
import {formatDay} from 'domain/index';
import {useToday} from 'hooks/useToday';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';

const words = strings.home;

export default function LicenceBanner({expiry}) {
  const navigation = useNavigation();
  const describe =
    expiry < useToday() ? words.licenceExpired : words.licenceExpires;
  return (
    <Banner
      tone="caution"
      icon="card-account-details-outline"
      title={describe(formatDay(expiry))}>
      <Button
        label={words.licenceRenewed}
        onPress={() => navigation.navigate(ROUTES.settings)}
      />
    </Banner>
  );
}
