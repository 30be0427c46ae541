import Button from 'common/Button/Button';
import EmptyState from 'common/EmptyState/EmptyState';
import List from 'common/List/List';
import ListRow from 'common/List/ListRow';
import Pill from 'common/Pill/Pill';
import Screen from 'common/Screen/Screen';
import {formatSiteInFull} from 'domain/index';
import {usePages} from 'hooks/useRead';
import {useWrite} from 'hooks/useWrite';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {markDistinct} from 'services/records/merging/distinctPairs';
import {listDuplicates} from 'services/records/merging/duplicates';
import styles from './styles';

const words = strings.duplicates;

const formatPlace = ({site}) => site && formatSiteInFull(site);

export default function Duplicates({navigation}) {
  const pages = usePages(listDuplicates);
  const write = useWrite();
  const row = ({kept, other, reasons}) => (
    <ListRow
      title={kept.name}
      lines={[
        formatPlace(kept),
        words.maybe(other.name),
        !reasons.includes('address') && formatPlace(other),
      ]}
      action={
        <Button
          kind="small"
          label={words.distinct}
          style={styles.distinct}
          onPress={() => write(markDistinct, [kept.id, other.id])}
        />
      }
      onPress={() =>
        navigation.push(ROUTES.merge, {
          type: 'customer',
          keptId: kept.id,
          otherId: other.id,
        })
      }>
      <Pill icon="content-duplicate" label={words.reasons(reasons)} />
    </ListRow>
  );
  return (
    <Screen title={words.title}>
      <List
        pages={pages}
        renderRow={row}
        empty={<EmptyState icon="account-check-outline" {...words.empty} />}
      />
    </Screen>
  );
}
