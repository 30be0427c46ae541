import Button, {IconButton} from 'common/Button/Button';
import EmptyState from 'common/EmptyState/EmptyState';
import List from 'common/List/List';
import ListRow from 'common/List/ListRow';
import AuthoritySheet from 'containers/RecordFields/AuthoritySheet';
import Screen from 'common/Screen/Screen';
import {usePages} from 'hooks/useRead';
import {useRemoval} from 'hooks/useRemoval';
import strings from 'localization/strings';
import {useState} from 'react';
import {listAuthorities} from 'services/records/entry/authorities';

const words = strings.authority;

export default function Authorities() {
  const authorities = usePages(listAuthorities);
  const [sheet, setSheet] = useState(null);
  const remove = useRemoval();
  const row = authority => (
    <ListRow
      title={authority.name}
      lines={[authority.reportEmail]}
      onPress={() => setSheet({authority})}
      action={
        <IconButton
          icon="trash-can-outline"
          tone="muted"
          label={words.remove(authority.name)}
          onPress={() => remove('authority', authority.id)}
        />
      }
    />
  );
  return (
    <Screen
      title={words.list}
      footer={
        <Button
          kind="filled"
          icon="plus"
          label={words.add}
          onPress={() => setSheet({})}
        />
      }>
      <List
        pages={authorities}
        renderRow={row}
        empty={<EmptyState icon="bank-outline" {...words.empty} />}
      />
      {sheet ? (
        <AuthoritySheet {...sheet} onClose={() => setSheet(null)} />
      ) : null}
    </Screen>
  );
}
