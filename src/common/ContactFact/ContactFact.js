import {LinkFact} from 'common/Card/Card';
import {openContact} from 'services/contact';

export const CONTACT_ICONS = {
  call: 'phone-outline',
  text: 'message-text-outline',
  email: 'email-outline',
};

/** A card's row that calls a 'phone' number or writes to an 'email' address. Nothing without a value. */
export default function ContactFact({label, way, value}) {
  const action = way === 'phone' ? 'call' : way;
  return (
    <LinkFact
      label={label}
      value={value}
      icon={CONTACT_ICONS[action]}
      onPress={() => openContact(action, value)}
    />
  );
}
