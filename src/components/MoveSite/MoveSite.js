import Button from 'common/Button/Button';
import {Toggle} from 'common/Choices/Choices';
import CustomerRow from 'containers/CustomerRow/CustomerRow';
import EmptyState from 'common/EmptyState/EmptyState';
import List from 'common/List/List';
import Screen from 'common/Screen/Screen';
import {isReady, LoadingOrErrorScreen} from 'common/Screen/LoadingOrError';
import SearchBox from 'common/SearchBox/SearchBox';
import {formatSite, joinParts} from 'domain/index';
import {useOneAtATime} from 'hooks/useOneAtATime';
import {useRead} from 'hooks/useRead';
import {useSearch} from 'hooks/useSearch';
import {useWrite} from 'hooks/useWrite';
import strings from 'localization/strings';
import {useState} from 'react';
import {confirm} from 'services/prompts';
import {listCustomers} from 'services/records/entry/customers';
import {readRecord} from 'services/storage/reads';
import {moveSite} from 'services/records/entry/sites';
import NewOwnerSheet from './NewOwnerSheet';

const words = strings.site;

function OwnerPicker({site, onMoved}) {
  const [search, setSearch] = useState('');
  const [adding, setAdding] = useState(false);
  const [keepContact, setKeepContact] = useState(false);
  const contact = joinParts([
    site.contactName,
    site.contactPhone,
    site.contactEmail,
  ]);
  const describe = keepContact ? words.keepsContact : words.dropsContact;
  const points = contact ? [{tone: 'caution', text: describe(contact)}] : [];
  const customers = useSearch(listCustomers, {search, except: site.customerId});
  const write = useWrite();
  const moveTo = useOneAtATime(async ({id, name}) => {
    if (
      (await confirm({...words.confirmMove(name), points})) &&
      (await write(moveSite, site.id, id, {keepContact}))
    ) {
      onMoved();
    }
  });
  function showInList({name}) {
    setAdding(false);
    setSearch(name);
  }
  const empty = search ? strings.search.nothing : words.noOtherCustomer;
  return (
    <Screen
      title={words.moveTitle}
      subtitle={formatSite(site)}
      tools={<SearchBox value={search} onChange={setSearch} />}
      footer={
        <Button
          icon="plus"
          label={words.addOwner}
          onPress={() => setAdding(true)}
        />
      }>
      <List
        pages={customers}
        header={
          contact && (
            <Toggle
              label={words.keepContact}
              checked={keepContact}
              onPress={() => setKeepContact(!keepContact)}
            />
          )
        }
        renderRow={customer => (
          <CustomerRow customer={customer} onPress={() => moveTo(customer)} />
        )}
        empty={<EmptyState icon="account-search-outline" {...empty} />}
      />
      {adding ? (
        <NewOwnerSheet
          siteId={site.id}
          keepContact={keepContact}
          points={points}
          search={search}
          onPickSimilar={showInList}
          onSaved={onMoved}
          onClose={() => setAdding(false)}
        />
      ) : null}
    </Screen>
  );
}

export default function MoveSite({navigation, route}) {
  const site = useRead(readRecord, 'site', route.params.siteId);
  return isReady(site) ? (
    <OwnerPicker site={site.data} onMoved={navigation.goBack} />
  ) : (
    <LoadingOrErrorScreen title={words.moveTitle} query={site} />
  );
}
