import {Chip} from 'common/Choices/Choices';
import Field from 'common/Field/Field';
import FormField from 'common/Form/FormField';
import FormSheet from 'common/Form/FormSheet';
import {Wrap} from 'common/Layout/Layout';
import Banner from 'common/Banner/Banner';
import VerifyBanner from 'containers/VerifyBanner/VerifyBanner';
import {
  emailFormSchema,
  labels,
  listOwedAddresses,
  listUsualAddresses,
  isForCurrentCustomer,
  ROLES,
} from 'domain/index';
import {useRead} from 'hooks/useRead';
import strings from 'localization/strings';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import xor from 'lodash/xor';
import {useState} from 'react';
import {newId} from 'services/ids';
import {toast} from 'services/prompts';
import {readDelivery} from 'services/records/sending/deliveries';
import {queueEmail} from 'services/records/sending/sending';

const words = strings.email;

/** Each address that can be ticked, with its label. */
function listChoices({parties, sends}) {
  const usual = listUsualAddresses(parties);
  const delivered = sends.flatMap(send => send.delivered);
  const named = [
    ...ROLES.flatMap(role =>
      usual[role].map(address => [words.roles[role], address]),
    ),
    [labels.siteContact, parties.site.contactEmail],
  ].filter(([, address]) => address);
  return uniqBy(named, 1).map(([name, address]) => {
    const label = `${name}: ${address}`;
    return {
      address,
      label: delivered.includes(address) ? words.hasIt(label) : label,
    };
  });
}

function Recipients({choices, value, onChange, ...field}) {
  return (
    <Field label={words.to} {...field}>
      <Wrap>
        {choices.map(({label, address}) => (
          <Chip
            key={address}
            role="checkbox"
            icon={
              value.includes(address)
                ? 'checkbox-marked'
                : 'checkbox-blank-outline'
            }
            label={label}
            checked={value.includes(address)}
            onPress={() => onChange(xor(value, [address]))}
          />
        ))}
      </Wrap>
    </Field>
  );
}

function SendForm({stands, notices, onClose, ...props}) {
  // It is for the report that it opened on, whatever sync brings meanwhile.
  const [item] = useState(props.item);
  const choices = listChoices(item);
  const cautions = [
    ...notices,
    !isForCurrentCustomer(item) &&
      words.otherCustomer(
        item.report.frozen.header.customer.name,
        item.parties.customer.name,
      ),
  ].filter(Boolean);
  return (
    <FormSheet
      title={words.title}
      action={words.send}
      schema={emailFormSchema}
      values={{
        id: newId(),
        chosen: stands
          ? uniq(ROLES.flatMap(role => listOwedAddresses(item, role)))
          : [],
        others: '',
        message: '',
      }}
      save={(db, request) => queueEmail(db, item.report, request)}
      onSaved={() => toast(words.queued)}
      onClose={onClose}>
      {cautions.map(text => (
        <Banner key={text} tone="caution" text={text} />
      ))}
      <VerifyBanner />
      {choices.length > 0 ? (
        <FormField name="chosen" as={Recipients} choices={choices} />
      ) : null}
      <FormField
        name="others"
        kind="email"
        label={choices.length > 0 ? words.others : words.to}
        hint={words.othersHint}
      />
      <FormField name="message" kind="note" label={words.message} />
    </FormSheet>
  );
}

/** Nobody is owed a report that no longer `stands`. `notices` are those that it prints. */
export default function SendSheet({reportId, ...props}) {
  const {data: item} = useRead(readDelivery, reportId);
  return item ? <SendForm item={item} {...props} /> : null;
}
