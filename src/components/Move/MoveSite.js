import Button from 'common/Button/Button';
import FieldScope from 'common/Form/FieldScope';
import {isReady, LoadingOrErrorScreen} from 'common/Screen/LoadingOrError';
import {
  CustomerNameField,
  ContactFields,
  newCustomer,
} from 'containers/CustomerFields/CustomerFields';
import RecordPicker from 'containers/RecordPicker/RecordPicker';
import {formatSite, guessFromSearch, joinParts} from 'domain/index';
import {useRead} from 'hooks/useRead';
import strings from 'localization/strings';
import {useState} from 'react';
import {listCustomers} from 'services/records/entry/customers';
import {
  moveSite,
  moveSiteToNew,
  readNumberedDevices,
} from 'services/records/entry/moves';
import {readRecord} from 'services/storage/reads';
import MoveSheet from './MoveSheet';

const words = strings.move;

export default function MoveSite({navigation, route}) {
  const {siteId} = route.params;
  const stored = useRead(readRecord, 'site', siteId);
  const {data: numbered = []} = useRead(readNumberedDevices, siteId);
  const [{picked, added}, setOwner] = useState({});
  if (!isReady(stored)) {
    return <LoadingOrErrorScreen title={words.siteTitle} query={stored} />;
  }
  const site = stored.data;
  const sheet = {
    note: words.siteNote,
    contact: joinParts([
      site.contactName,
      site.contactPhone,
      site.contactEmail,
    ]),
    accountNumbers: [site, ...numbered].map(it => it.accountNo),
    onSaved: navigation.goBack,
    onClose: () => setOwner({}),
  };
  const renderFooter = search => (
    <Button
      icon="plus"
      label={words.addOwner}
      onPress={() =>
        setOwner({added: newCustomer(guessFromSearch(search).customer)})
      }
    />
  );
  return (
    <RecordPicker
      title={words.siteTitle}
      subtitle={formatSite(site)}
      type="customer"
      list={listCustomers}
      except={site.customerId}
      onPick={customer => setOwner({picked: customer})}
      renderFooter={renderFooter}>
      {picked ? (
        <MoveSheet
          {...sheet}
          title={words.confirmSite(picked.name)}
          formerName={picked.former && picked.name}
          save={(db, options) => moveSite(db, siteId, picked.id, options)}
        />
      ) : null}
      {added ? (
        <MoveSheet
          {...sheet}
          title={words.addOwner}
          action={words.addAndMove}
          values={{customer: added}}
          save={(db, options) =>
            moveSiteToNew(db, siteId, options.customer, options)
          }>
          <FieldScope name="customer">
            <CustomerNameField />
            <ContactFields />
          </FieldScope>
        </MoveSheet>
      ) : null}
    </RecordPicker>
  );
}
