import {Tap} from 'common/Button/Button';
import Icon from 'common/Icon/Icon';
import {Small} from 'common/Text/Text';
import {View} from 'react-native';
import styles from './styles';

function ColumnHead({column: {title, sortBy, flex = 1}, sort, onSort}) {
  const isSorted = Boolean(sortBy) && sortBy === sort.by;
  const direction = sort.descending ? 'descending' : 'ascending';
  const label = (
    <Small tone={isSorted ? 'ink' : 'muted'} numberOfLines={1}>
      {title}
    </Small>
  );
  return (
    <View
      role="columnheader"
      aria-sort={isSorted ? direction : undefined}
      style={[styles.cell, {flex}]}>
      {sortBy ? (
        <Tap
          style={styles.cellButton}
          onPress={() =>
            onSort({by: sortBy, descending: isSorted && !sort.descending})
          }>
          {label}
          {isSorted ? (
            <Icon
              name={sort.descending ? 'arrow-down' : 'arrow-up'}
              size={16}
            />
          ) : (
            <Icon name="unfold-more-horizontal" size={16} tone="placeholder" />
          )}
        </Tap>
      ) : (
        label
      )}
    </View>
  );
}

export default function TableHead({columns, isChoosing, ...sorting}) {
  return (
    <View role="row" style={[styles.tableRow, styles.tableHead]}>
      {isChoosing ? <View role="cell" style={styles.tableCheckbox} /> : null}
      {columns.map(column => (
        <ColumnHead key={column.title} column={column} {...sorting} />
      ))}
    </View>
  );
}
