import CustomerRow from 'common/CustomerRow/CustomerRow';
import EmptyState from 'common/EmptyState/EmptyState';
import List from 'common/List/List';
import Screen from 'common/Screen/Screen';
import SearchBox from 'common/SearchBox/SearchBox';
import {useOneAtATime} from 'hooks/useOneAtATime';
import {usePages} from 'hooks/useRead';
import {useWrite} from 'hooks/useWrite';
import strings from 'localization/strings';
import {useState} from 'react';
import {confirm} from 'services/prompts';
import {listCustomers} from 'services/records/customers';
import {moveSite} from 'services/records/sites';

export default function MoveSite({navigation, route}) {
  const [search, setSearch] = useState('');
  const customers = usePages(listCustomers, {search});
  const write = useWrite();
  const moveTo = useOneAtATime(async ({id, name}) => {
    if (
      (await confirm(strings.site.confirmMove(name))) &&
      (await write(moveSite, route.params.siteId, id))
    ) {
      navigation.goBack();
    }
  });
  return (
    <Screen
      title={strings.site.move}
      tools={<SearchBox value={search} onChange={setSearch} />}>
      <List
        pages={customers}
        renderRow={customer => (
          <CustomerRow customer={customer} onPress={() => moveTo(customer)} />
        )}
        empty={
          <EmptyState
            icon="account-search-outline"
            {...strings.search.nothing}
          />
        }
      />
    </Screen>
  );
}
