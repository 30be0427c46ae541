import {Chip} from 'common/Choices/Choices';
import Field from 'common/Field/Field';
import FormField from 'common/Form/FormField';
import FormSheet from 'common/Form/FormSheet';
import {Wrap} from 'common/Layout/Layout';
import Banner from 'common/Banner/Banner';
import VerifyBanner from 'containers/VerifyBanner/VerifyBanner';
import {listCautions} from 'containers/Sending/cautions';
import {
  emailFormSchema,
  findByAddress,
  hasArrived,
  joinParts,
  labels,
  listChoices,
  SITE_CONTACT_SLOT,
} from 'domain/index';
import {useRead} from 'hooks/useRead';
import strings from 'localization/strings';
import xor from 'lodash/xor';
import {useState} from 'react';
import {newId} from 'services/ids';
import {toast} from 'services/prompts';
import {readDelivery} from 'services/records/sending/deliveries';
import {queueEmail} from 'services/records/sending/sending';

const words = strings.email;

function nameAddressee({role, partyId, slot}, {parties, findParty}) {
  if (slot === SITE_CONTACT_SLOT) {
    return labels.siteContact;
  }
  return partyId === parties[role]?.id
    ? words.roles[role]
    : findParty(partyId)?.name;
}

function labelChoice({address, ...party}, item) {
  const label = joinParts([nameAddressee(party, item), address], ': ');
  if (findByAddress(item.copies.filter(hasArrived), address)) {
    return words.hasIt(label);
  }
  return findByAddress(item.owed.holders, address)
    ? words.hasOldCopy(label)
    : label;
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

function SendForm({notices, onClose, ...props}) {
  // The choices stay as they opened, whatever sync brings meanwhile.
  const [item] = useState(props.item);
  const choices = listChoices(item).map(choice => ({
    address: choice.address,
    label: labelChoice(choice, item),
  }));
  const owed = Object.values(item.owed).flat();
  const cautions = [...notices, ...listCautions(item)];
  return (
    <FormSheet
      title={words.title}
      action={words.send}
      schema={emailFormSchema}
      values={{
        id: newId(),
        chosen: choices
          .map(it => it.address)
          .filter(it => findByAddress(owed, it)),
        others: '',
        message: '',
      }}
      save={(db, request) => queueEmail(db, item.report, request, item)}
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

/** Those who are owed the report start ticked. `notices` are those that it prints. */
export default function SendSheet({reportId, ...props}) {
  const {data: item} = useRead(readDelivery, reportId);
  return item ? <SendForm item={item} {...props} /> : null;
}
