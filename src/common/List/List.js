import {Grow, Stack} from 'common/Layout/Layout';
import LoadingOrError, {isReady} from 'common/Screen/LoadingOrError';
import Scroller from 'common/Screen/Scroller';
import {useWideScreen} from 'common/Screen/WideScreen';
import {useLatest} from 'hooks/useLatest';
import {memo, useCallback, useEffect, useRef} from 'react';
import {FlatList, View} from 'react-native';
import ChoiceBar from './ChoiceBar';
import {ROW_MARK} from './ListRow';
import RowCheckbox from './RowCheckbox';
import styles from './styles';
import TableHead from './TableHead';
import TableRow from './TableRow';

const NO_ITEMS = [];
const BESIDE_HEADER = [styles.list, styles.besideHeader];
const UNDER_FLOATING = [styles.list, styles.underFloating];

const AS_TABLE = {
  role: 'table',
  stickyHeaderIndices: [0],
  initialNumToRender: 16,
  maxToRenderPerBatch: 10,
  contentContainerStyle: styles.table,
};

const getKey = item => item.id;

const Item = memo(function Item(props) {
  const {item, previous, columns, checked, render, open, toggle, name} = props;
  const checkbox =
    checked === undefined
      ? null
      : {checked, label: name(item), onPress: () => toggle(item.id)};
  return columns ? (
    <View dataSet={ROW_MARK}>
      <TableRow
        columns={columns}
        item={item}
        checkbox={checkbox}
        onOpen={() => open(item)}
      />
    </View>
  ) : (
    <View dataSet={ROW_MARK} style={styles.item}>
      {checkbox ? <RowCheckbox {...checkbox} style={styles.checkbox} /> : null}
      <Grow>{render(item, previous)}</Grow>
    </View>
  );
});

/** A table may hold only rows, so all else is outside it. */
function Table({rows, head, header, footer, empty}) {
  return (
    <View style={styles.fill}>
      {header ? <Stack style={styles.tableNote}>{header}</Stack> : null}
      {empty ?? <FlatList {...rows} {...AS_TABLE} ListHeaderComponent={head} />}
      {footer ? <Stack style={styles.tableNote}>{footer}</Stack> : null}
    </View>
  );
}

function Cards({rows, header, heading, footer, empty, floating}) {
  const isSplit = useWideScreen() && Boolean(header);
  const alone = floating ? UNDER_FLOATING : styles.list;
  const above = isSplit ? null : header;
  return (
    <View style={isSplit ? styles.split : styles.fill}>
      {isSplit ? (
        <View style={styles.side}>
          <Scroller>{header}</Scroller>
        </View>
      ) : null}
      <FlatList
        {...rows}
        initialNumToRender={8}
        maxToRenderPerBatch={5}
        ListHeaderComponent={
          above || heading ? (
            <Stack>
              {above}
              {heading}
            </Stack>
          ) : null
        }
        ListFooterComponent={footer || null}
        ListEmptyComponent={empty}
        contentContainerStyle={isSplit ? BESIDE_HEADER : alone}
      />
    </View>
  );
}

/**
 * A virtualised list over `usePages`. `renderRow` gets an item and the one
 * before it, and is called again only when one of them changes.
 *
 * On a wide `Screen`, a list with `columns` is a table whose rows call `onOpen`. A column
 * is `{title, cell(item), flex, sortBy}`; `onSort` gets the next `sort`, for the query
 * to follow. A list without columns has its `header` beside it there,
 * while its `heading` stays over the rows.
 *
 * While a `choice` from `useChoice` is on, each row has a box labelled `nameRow(item)`,
 * and `actions` are in a bar below.
 */
export default function List({
  pages,
  renderRow,
  header,
  heading,
  footer,
  empty,
  floating,
  columns,
  sort,
  onSort,
  onOpen,
  choice,
  nameRow,
  actions,
}) {
  const isWide = useWideScreen();
  const table = isWide ? columns : undefined;
  const items = isReady(pages) ? pages.data : NO_ITEMS;
  const instead = isReady(pages) ? empty : <LoadingOrError query={pages} />;
  const picked = choice?.picked;
  // Each prop keeps its identity where it can, or a key in a search box would redraw the list.
  const render = useLatest(renderRow);
  const open = useLatest(onOpen);
  const toggle = useLatest(choice?.toggle);
  const name = useLatest(nameRow);
  const renderItem = useCallback(
    ({item, index}) => (
      <Item
        item={item}
        previous={items[index - 1]}
        columns={table}
        checked={picked?.has(item.id)}
        {...{render, open, toggle, name}}
      />
    ),
    [items, table, picked, render, open, toggle, name],
  );
  const scroller = useRef(null);
  useEffect(() => {
    if (sort) {
      scroller.current?.scrollToOffset({offset: 0, animated: false});
    }
  }, [sort]);
  const rows = {
    ref: scroller,
    data: items,
    renderItem,
    keyExtractor: getKey,
    onEndReached: useLatest(() => pages.readMore?.()),
    onEndReachedThreshold: 2,
    windowSize: 5,
    keyboardShouldPersistTaps: 'handled',
    style: styles.scroller,
  };
  const parts = {
    rows,
    header,
    footer,
    empty: items.length === 0 ? instead : null,
  };
  return (
    <>
      {table ? (
        <Table
          {...parts}
          head={
            <TableHead {...{columns, sort, onSort}} isChoosing={choice?.isOn} />
          }
        />
      ) : (
        <Cards {...parts} heading={heading} floating={floating} />
      )}
      {choice?.isOn && items.length > 0 ? (
        <ChoiceBar choice={choice}>{actions}</ChoiceBar>
      ) : null}
    </>
  );
}
