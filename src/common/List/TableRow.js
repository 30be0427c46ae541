import {Tap} from 'common/Button/Button';
import {Small} from 'common/Text/Text';
import {View} from 'react-native';
import RowCheckbox from './RowCheckbox';
import styles from './styles';

const toContent = (value, tone) =>
  typeof value === 'string' ? (
    <Small tone={tone} numberOfLines={1}>
      {value}
    </Small>
  ) : (
    value
  );

/** A click anywhere opens the row. Its first cell is the button for a keyboard or a screen reader. */
export default function TableRow({columns, item, checkbox, onOpen}) {
  return (
    <Tap
      role="row"
      tabIndex={-1}
      accessible={false}
      style={[styles.tableRow, checkbox?.checked && styles.chosenRow]}
      onPress={onOpen}>
      {checkbox ? (
        <View role="cell">
          <RowCheckbox {...checkbox} style={styles.tableCheckbox} />
        </View>
      ) : null}
      {columns.map(({title, cell, flex = 1}, place) => (
        <View key={title} role="cell" style={[styles.cell, {flex}]}>
          {place === 0 ? (
            <Tap style={styles.cellButton} onPress={onOpen}>
              {toContent(cell(item), 'ink')}
            </Tap>
          ) : (
            toContent(cell(item))
          )}
        </View>
      ))}
    </Tap>
  );
}
