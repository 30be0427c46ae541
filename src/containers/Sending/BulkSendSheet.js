import {Toggle} from 'common/Choices/Choices';
import Field from 'common/Field/Field';
import FormField from 'common/Form/FormField';
import FormSheet from 'common/Form/FormSheet';
import {Stack} from 'common/Layout/Layout';
import Banner from 'common/Banner/Banner';
import {Small} from 'common/Text/Text';
import VerifyBanner from 'containers/VerifyBanner/VerifyBanner';
import {
  bulkEmailFormSchema,
  joinParts,
  isForCurrentCustomer,
  planEmails,
  ROLES,
} from 'domain/index';
import {useRead} from 'hooks/useRead';
import strings from 'localization/strings';
import uniq from 'lodash/uniq';
import xor from 'lodash/xor';
import {useState} from 'react';
import {View} from 'react-native';
import {toast} from 'services/prompts';
import {readDeliveries} from 'services/records/sending/deliveries';
import {queueEmails} from 'services/records/sending/sending';
import styles from './styles';

const words = strings.email.many;

const ADDRESSES_SHOWN = 3;

function describePlan(emails) {
  const reportIds = uniq(emails.flatMap(email => email.reportIds));
  const addresses = uniq(emails.map(email => email.address));
  const hidden = addresses.length - ADDRESSES_SHOWN;
  return joinParts(
    [
      words.plan(reportIds.length, emails.length),
      ...addresses.slice(0, ADDRESSES_SHOWN),
      hidden > 0 && words.others(hidden),
    ],
    '\n',
  );
}

function RoleChoices({plans, value, onChange, error}) {
  return (
    <Field label={strings.email.to} error={error}>
      <Stack>
        {plans.map(({role, emails}) => (
          <View key={role} style={styles.role}>
            <Toggle
              label={words.roles[role]}
              checked={value.includes(role)}
              onPress={() => onChange(xor(value, [role]))}
            />
            <Small>{describePlan(emails)}</Small>
          </View>
        ))}
      </Stack>
    </Field>
  );
}

/** Emails many reports to those who do not have them. `roles` start ticked. */
export default function BulkSendSheet({roles = ROLES, onClose, ...props}) {
  // Queuing them takes the reports off the list behind the sheet.
  const [reports] = useState(props.reports);
  const {data: items} = useRead(readDeliveries, reports);
  if (!items) {
    return null;
  }
  const plans = ROLES.map(role => ({
    role,
    emails: planEmails(items, role),
  })).filter(({emails}) => emails.length > 0);
  const leftOut = items.filter(
    item => item.delivery.customer === 'none' && !isForCurrentCustomer(item),
  );
  return (
    <FormSheet
      title={words.title(reports.length)}
      action={strings.email.send}
      schema={bulkEmailFormSchema}
      values={{
        roles: roles.filter(role => plans.some(plan => plan.role === role)),
        message: '',
      }}
      save={(db, values) => queueEmails(db, reports, values)}
      onSaved={() => toast(words.queued)}
      onClose={onClose}>
      <VerifyBanner />
      {plans.length > 0 ? (
        <FormField name="roles" as={RoleChoices} plans={plans} />
      ) : (
        <Banner text={words.nobody} />
      )}
      {leftOut.length > 0 ? (
        <Banner tone="caution" text={words.otherCustomer(leftOut.length)} />
      ) : null}
      <FormField name="message" kind="note" label={strings.email.message} />
    </FormSheet>
  );
}
