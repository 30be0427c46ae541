import MissingRecordsBanner from 'common/FirstSync/MissingRecordsBanner';
import {Stack} from 'common/Layout/Layout';
import LoadingOrError, {isReady} from 'common/Screen/LoadingOrError';
import {useLatest} from 'hooks/useLatest';
import {useMissingRecords} from 'hooks/useMissingRecords';
import {memo, useCallback} from 'react';
import {FlatList} from 'react-native';
import styles from './styles';

const NO_ITEMS = [];
const UNDER_FLOATING = [styles.list, styles.underFloating];

const getKey = item => item.id;

const Item = memo(function Item({render, item, previous}) {
  return render(item, previous);
});

/**
 * A virtualised list over `usePages`. `renderRow` gets an item and the one
 * before it, and is called again only when one of them changes. While a new
 * phone's records are on their way, the list says so, and never that it is `empty`.
 */
export default function List({
  pages,
  renderRow,
  header,
  footer,
  empty,
  floating,
  ofReports,
}) {
  const items = isReady(pages) ? pages.data : NO_ITEMS;
  const render = useLatest(renderRow);
  const missing = useMissingRecords({ofReports});
  const ifEmpty = missing ? null : empty;
  const instead = isReady(pages) ? ifEmpty : <LoadingOrError query={pages} />;
  // Each prop keeps its identity where it can, or a key in a search box would redraw the list.
  return (
    <FlatList
      data={items}
      renderItem={useCallback(
        ({item, index}) => (
          <Item render={render} item={item} previous={items[index - 1]} />
        ),
        [render, items],
      )}
      keyExtractor={getKey}
      onEndReached={useLatest(() => pages.readMore?.())}
      onEndReachedThreshold={2}
      initialNumToRender={8}
      maxToRenderPerBatch={5}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        header || missing ? (
          <Stack>
            {header}
            <MissingRecordsBanner missing={missing} />
          </Stack>
        ) : null
      }
      ListFooterComponent={footer || null}
      ListEmptyComponent={items.length === 0 ? instead : null}
      style={styles.scroller}
      contentContainerStyle={floating ? UNDER_FLOATING : styles.list}
    />
  );
}
