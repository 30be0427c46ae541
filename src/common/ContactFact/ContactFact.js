import {Fact} from 'common/Card/Card';
import ContactButton from 'common/ContactButton/ContactButton';

/** A card's row for a phone number or an email address. Nothing without a value. */
export default function ContactFact({label, way, value}) {
  return value ? (
    <Fact label={label}>
      <ContactButton way={way} value={value} />
    </Fact>
  ) : null;
}
