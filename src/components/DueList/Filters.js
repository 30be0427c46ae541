import {Chip, ChipChoices} from 'common/Choices/Choices';
import {Wrap} from 'common/Layout/Layout';
import strings from 'localization/strings';
import {getDateSort, isBookingList} from 'services/records/due/lists';
import {useWide} from 'theme/useWide';
import styles from './styles';

const words = strings.due;

export const FILTERS = {
  notBooked: {hideBooked: true},
  notTold: {hideBooked: true, told: false},
  told: {hideBooked: true, told: true},
};

/** `narrowed` names one of `FILTERS`, or is null. */
export default function Filters({list, sort, onSort, narrowed, onNarrow}) {
  const isWide = useWide();
  // The others narrow "Not booked" further, so a phone keeps their room for rows until then.
  const offered = isWide || narrowed ? Object.keys(FILTERS) : ['notBooked'];
  return (
    <Wrap style={styles.filters}>
      {isWide ? null : (
        <ChipChoices
          label={words.order}
          options={words.orders}
          value={sort.by === 'suburb' ? 'suburb' : 'date'}
          onChange={by => onSort(by === 'date' ? getDateSort(list) : {by})}
        />
      )}
      {isBookingList(list)
        ? null
        : offered.map(name => (
            <Chip
              key={name}
              role="checkbox"
              label={words.filters[name]}
              checked={narrowed === name}
              onPress={() => onNarrow(narrowed === name ? null : name)}
            />
          ))}
    </Wrap>
  );
}
