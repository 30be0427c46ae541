import Button from 'common/Button/Button';
import {Toggle} from 'common/Choices/Choices';
import Field from 'common/Field/Field';
import FormField from 'common/Form/FormField';
import FormSheet from 'common/Form/FormSheet';
import {Stack} from 'common/Layout/Layout';
import Banner from 'common/Banner/Banner';
import Sheet from 'common/Sheet/Sheet';
import {Small} from 'common/Text/Text';
import VerifyBanner from 'containers/VerifyBanner/VerifyBanner';
import {
  bulkEmailFormSchema,
  formatDay,
  listOwedAddressees,
  OWED_GROUPS,
  planEmails,
  ROLES,
} from 'domain/index';
import strings from 'localization/strings';
import intersection from 'lodash/intersection';
import last from 'lodash/last';
import uniq from 'lodash/uniq';
import xor from 'lodash/xor';
import {View} from 'react-native';
import {toast} from 'services/prompts';
import {queueEmails} from 'services/records/sending/sending';
import {listLeftOut, shortenList} from './cautions';
import styles from './styles';

const words = strings.email.many;

const ADDRESSES_SHOWN = 3;

function describePlan(emails) {
  const reportIds = uniq(emails.flat().map(it => it.item.report.id));
  const addresses = uniq(emails.flat().map(it => it.addressee.address));
  return [
    words.plan(reportIds.length, emails.length),
    ...shortenList(addresses, ADDRESSES_SHOWN),
  ].join('\n');
}

function describeDays(reports) {
  const days = reports.map(it => it.testDate).sort();
  return words.tested(...uniq([days[0], last(days)]).map(it => formatDay(it)));
}

function GroupChoices({plans, value, onChange, error}) {
  return (
    <Field label={strings.email.to} error={error}>
      <Stack>
        {plans.map(({group, emails}) => (
          <View key={group} style={styles.group}>
            <Toggle
              label={words.groups[group]}
              checked={value.includes(group)}
              onPress={() => onChange(xor(value, [group]))}
            />
            <Small>{describePlan(emails)}</Small>
          </View>
        ))}
      </Stack>
    </Field>
  );
}

/** Emails those of many reports that some `groups` are owed. These start ticked. */
export default function BulkSendSheet({items, groups = OWED_GROUPS, onClose}) {
  const owed = items.filter(it => listOwedAddressees(it, groups).length > 0);
  const reports = owed.map(item => item.report);
  const plans = OWED_GROUPS.map(group => ({
    group,
    emails: planEmails(owed, [group]),
  })).filter(({emails}) => emails.length > 0);
  const unsigned = reports.filter(it => !it.signatureId);
  const cautions = [
    ...intersection(ROLES, groups).flatMap(role => listLeftOut(items, role)),
    unsigned.length > 0 && words.unsigned(unsigned.length),
  ].filter(Boolean);
  const banner =
    cautions.length > 0 ? (
      <Banner tone="caution" text={cautions.join('\n')} />
    ) : null;
  if (owed.length === 0) {
    return (
      <Sheet
        title={words.nobody}
        footer={<Button label={strings.ok} onPress={onClose} />}
        onDismiss={onClose}>
        {banner ?? <Small>{words.allSent}</Small>}
      </Sheet>
    );
  }
  return (
    <FormSheet
      title={words.title(reports.length)}
      action={strings.email.send}
      schema={bulkEmailFormSchema}
      values={{
        groups: groups.filter(group => plans.some(it => it.group === group)),
        message: '',
      }}
      save={(db, values) => queueEmails(db, reports, values)}
      onSaved={() => toast(words.queued)}
      onClose={onClose}>
      <VerifyBanner />
      {banner}
      <Small>{describeDays(reports)}</Small>
      <FormField name="groups" as={GroupChoices} plans={plans} />
      <FormField name="message" kind="note" label={strings.email.message} />
    </FormSheet>
  );
}
