import Button from 'common/Button/Button';
import strings from 'localization/strings';
import {Linking} from 'react-native';
import {tell} from 'services/prompts';

// Only the first number is dialled, so "555 0100 ext. 12" does not become one.
const dialable = phone =>
  /\+?[\d\s().-]{3,}/.exec(phone)?.[0].replace(/[^\d+]/g, '') ?? '';

const WAYS = {
  phone: {icon: 'phone-outline', urlOf: phone => `tel:${dialable(phone)}`},
  email: {
    icon: 'email-outline',
    urlOf: email => `mailto:${encodeURIComponent(email).replace('%40', '@')}`,
  },
};

/** Calls a phone number or writes to an email address. */
export default function ContactButton({way, value}) {
  const {icon, urlOf} = WAYS[way];
  const open = () =>
    Linking.openURL(urlOf(value)).catch(error =>
      tell(strings.notOpened, error.message),
    );
  return (
    <Button kind="plain" role="link" icon={icon} label={value} onPress={open} />
  );
}
