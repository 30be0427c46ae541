import Button from 'common/Button/Button';
import Card from 'common/Card/Card';
import FormField from 'common/Form/FormField';
import FoldedFields from 'common/Form/FoldedFields';
import FormScreen from 'containers/FormScreen/FormScreen';
import {isReady, LoadingOrErrorScreen} from 'common/Screen/LoadingOrError';
import {AddressFields, newSite} from 'containers/SiteFields/SiteFields';
import {labels, siteFormSchema, splitAddress} from 'domain/index';
import {useRead} from 'hooks/useRead';
import {useResendOffer} from 'hooks/useResendOffer';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {useFormContext} from 'react-hook-form';
import {saveRecord} from 'services/storage/edits';
import {readRecord} from 'services/storage/reads';

const words = strings.site;

const FOLDED = {
  accountNo: {label: labels.accountNo, kind: 'code', hint: words.accountHint},
  contactName: {label: labels.siteContact},
  contactPhone: {label: labels.sitePhone, kind: 'phone'},
  contactEmail: {label: labels.siteEmail, kind: 'email'},
};

function UseBillingAddress({address}) {
  const {setValue} = useFormContext();
  const fill = () =>
    Object.entries(splitAddress(address)).forEach(([name, value]) =>
      setValue(name, value, {shouldDirty: true, shouldValidate: true}),
    );
  return address ? (
    <Button icon="content-copy" label={words.useBilling} onPress={fill} />
  ) : null;
}

export default function SiteForm({navigation, route}) {
  const {customerId, siteId} = route.params ?? {};
  const customer = useRead(readRecord, 'customer', customerId);
  const stored = useRead(readRecord, 'site', siteId);
  const offerResend = useResendOffer();
  const title = siteId ? words.edit : words.add;
  const waiting = [customer, siteId && stored].find(it => it && !isReady(it));
  if (waiting) {
    return <LoadingOrErrorScreen title={title} query={waiting} />;
  }
  function showSaved(saved) {
    offerResend(stored.data, saved);
    return siteId
      ? navigation.goBack()
      : navigation.replace(ROUTES.site, {siteId: saved.id});
  }
  return (
    <FormScreen
      title={title}
      subtitle={customer.data.name}
      schema={siteFormSchema}
      values={stored.data ?? newSite({customerId})}
      save={(db, record, base) => saveRecord(db, 'site', record, base)}
      onSaved={showSaved}
      removable={siteId && {type: 'site', label: words.remove}}>
      <Card>
        <FormField
          name="label"
          label={words.label}
          hint={words.labelHint}
          kind="sentence"
        />
        <UseBillingAddress address={customer.data.address} />
        <AddressFields isNew={!siteId} />
        <FormField name="accessNotes" label={labels.accessNotes} kind="note" />
      </Card>
      <FoldedFields names={Object.keys(FOLDED)} summary={words.more}>
        {Object.entries(FOLDED).map(([name, props]) => (
          <FormField key={name} name={name} {...props} />
        ))}
      </FoldedFields>
    </FormScreen>
  );
}
