import Button from 'common/Button/Button';
import {openContact} from 'services/contact';

export const CONTACT_ICONS = {
  call: 'phone-outline',
  text: 'message-text-outline',
  email: 'email-outline',
};

/** Calls a 'phone' number or writes to an 'email' address. */
export default function ContactButton({way, value}) {
  const action = way === 'phone' ? 'call' : way;
  return (
    <Button
      kind="plain"
      role="link"
      icon={CONTACT_ICONS[action]}
      label={value}
      onPress={() => openContact(action, value)}
    />
  );
}
