import Banner from 'common/Banner/Banner';
import ToggleField from 'common/Field/ToggleField';
import {useFieldValues} from 'common/Form/FieldScope';
import FormField from 'common/Form/FormField';
import FormSheet from 'common/Form/FormSheet';
import {Small} from 'common/Text/Text';
import {moveSchema} from 'domain/index';
import strings from 'localization/strings';

const words = strings.move;

/** Asks whether to keep something. Its `children` show until the answer is yes. */
function KeepQuestion({name, label, children}) {
  const [keep] = useFieldValues(name);
  return (
    <>
      <FormField name={name} label={label} as={ToggleField} />
      {keep ? null : children}
    </>
  );
}

/**
 * Confirms a move, and asks about what was the old owner's: a `contact` and `accountNumbers`.
 * `formerName` names a destination that is off the lists.
 */
export default function MoveSheet({
  note,
  formerName,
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
      {formerName ? (
        <Banner tone="caution" text={words.toFormer(formerName)} />
      ) : null}
      {children}
      {contact ? (
        <KeepQuestion name="keepContact" label={words.keepContact}>
          <Banner tone="caution" text={words.dropsContact(contact)} />
        </KeepQuestion>
      ) : null}
      {numbers.length > 0 ? (
        <KeepQuestion name="keepAccountNo" label={words.keepAccountNo(numbers)}>
          <FormField
            name="accountNo"
            label={words.accountNo}
            hint={words.accountHint}
            kind="code"
          />
        </KeepQuestion>
      ) : null}
    </FormSheet>
  );
}
