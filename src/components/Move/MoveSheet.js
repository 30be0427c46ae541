import Banner from 'common/Banner/Banner';
import {Toggle} from 'common/Choices/Choices';
import {useFieldValues} from 'common/Form/FieldScope';
import FormField from 'common/Form/FormField';
import FormSheet from 'common/Form/FormSheet';
import {Small} from 'common/Text/Text';
import {moveSchema} from 'domain/index';
import strings from 'localization/strings';

const words = strings.move;

function ToggleField({label, value, onChange}) {
  return (
    <Toggle label={label} checked={value} onPress={() => onChange(!value)} />
  );
}

function ContactQuestion({contact}) {
  const [keep] = useFieldValues('keepContact');
  return (
    <>
      <FormField
        name="keepContact"
        label={words.keepContact}
        as={ToggleField}
      />
      {keep ? null : (
        <Banner tone="caution" text={words.dropsContact(contact)} />
      )}
    </>
  );
}

function AccountQuestion({numbers}) {
  const [keep] = useFieldValues('keepAccountNo');
  return (
    <>
      <FormField
        name="keepAccountNo"
        label={words.keepAccountNo(numbers)}
        as={ToggleField}
      />
      {keep ? null : (
        <FormField
          name="accountNo"
          label={words.accountNo}
          hint={words.accountHint}
          kind="code"
        />
      )}
    </>
  );
}

/** Confirms a move, and asks about what was the old owner's: a `contact` and `accountNumbers`. */
export default function MoveSheet({
  note,
  contact,
  accountNumbers,
  values,
  children,
  ...props
}) {
  const numbers = accountNumbers.filter(Boolean);
  return (
    <FormSheet
      action={words.action}
      schema={moveSchema}
      values={{...moveSchema.parse({}), ...values}}
      {...props}>
      <Small>{note}</Small>
      {children}
      {contact ? <ContactQuestion contact={contact} /> : null}
      {numbers.length > 0 ? <AccountQuestion numbers={numbers} /> : null}
    </FormSheet>
  );
}
