import {Stack} from 'common/Layout/Layout';
import LoadingOrError, {isReady} from 'common/Screen/LoadingOrError';
import {useLatest} from 'hooks/useLatest';
import {memo} from 'react';
import {FlatList} from 'react-native';
import styles from './styles';

const Item = memo(function Item({render, item, previous}) {
  return render(item, previous);
});

/**
 * A virtualised list over `usePages`. `renderRow` gets an item and the one
 * before it, and is called again only when one of them changes.
 */
export default function List({
  pages,
  renderRow,
  header,
  footer,
  empty,
  floating,
}) {
  const items = isReady(pages) ? pages.data : [];
  const render = useLatest(renderRow);
  return (
    <FlatList
      data={items}
      renderItem={({item, index}) => (
        <Item render={render} item={item} previous={items[index - 1]} />
      )}
      keyExtractor={item => item.id}
      onEndReached={pages.readMore}
      onEndReachedThreshold={2}
      initialNumToRender={8}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header ? <Stack>{header}</Stack> : null}
      ListFooterComponent={footer || null}
      ListEmptyComponent={
        isReady(pages) ? empty : <LoadingOrError query={pages} />
      }
      style={styles.scroller}
      contentContainerStyle={[styles.list, floating && styles.underFloating]}
    />
  );
}
