import {Chip} from 'common/Choices/Choices';
import Field from 'common/Field/Field';
import Bound from 'common/Form/Bound';
import FormSheet from 'common/Form/FormSheet';
import {Wrap} from 'common/Layout/Layout';
import VerifyNotice from 'common/VerifyNotice/VerifyNotice';
import {emailFormSchema, labels} from 'domain/index';
import strings from 'localization/strings';
import uniqBy from 'lodash/uniqBy';
import xor from 'lodash/xor';
import {newId} from 'services/ids';
import {toast} from 'services/prompts';
import {queueEmail} from 'services/sync/outbox';

const words = strings.email;

function Recipients({known, value, onChange, ...field}) {
  return (
    <Field label={words.to} {...field}>
      <Wrap>
        {known.map(({role, address}) => (
          <Chip
            key={address}
            role="checkbox"
            icon={value.includes(address) ? 'check-circle' : 'circle-outline'}
            label={`${role}: ${address}`}
            checked={value.includes(address)}
            onPress={() => onChange(xor(value, [address]))}
          />
        ))}
      </Wrap>
    </Field>
  );
}

export default function SendSheet({reportId, customer, authority, onClose}) {
  const known = uniqBy(
    [
      {role: labels.customer, address: customer.email},
      {role: words.authority, address: authority?.reportEmail},
    ].filter(({address}) => address),
    'address',
  );
  return (
    <FormSheet
      title={words.title}
      action={words.send}
      schema={emailFormSchema}
      values={{
        id: newId(),
        chosen: known.map(({address}) => address),
        others: '',
        message: '',
      }}
      save={(db, request) => queueEmail(db, reportId, request)}
      onSaved={() => toast(words.queued)}
      onClose={onClose}>
      <VerifyNotice />
      {known.length > 0 ? (
        <Bound name="chosen" as={Recipients} known={known} />
      ) : null}
      <Bound
        name="others"
        kind="email"
        label={known.length > 0 ? words.others : words.to}
        hint={words.othersHint}
      />
      <Bound name="message" kind="note" label={words.message} />
    </FormSheet>
  );
}
