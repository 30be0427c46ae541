import Button from 'common/Button/Button';
import EmptyState from 'common/EmptyState/EmptyState';
import {ButtonRow} from 'common/Layout/Layout';
import ChooseButton from 'common/List/ChooseButton';
import FloatingButton from 'common/List/FloatingButton';
import List from 'common/List/List';
import Screen from 'common/Screen/Screen';
import TitleButton from 'common/Screen/TitleButton';
import SearchBox from 'common/SearchBox/SearchBox';
import {Heading} from 'common/Text/Text';
import BookingSheet from 'containers/Booking/BookingSheet';
import NoticeProgress from 'containers/Notices/NoticeProgress';
import {
  fold,
  formatDay,
  formatMonth,
  formatSite,
  isDay,
  joinParts,
} from 'domain/index';
import {useChoice} from 'hooks/useChoice';
import {useRead} from 'hooks/useRead';
import {useSaveFile} from 'hooks/useSaveFile';
import {useToday} from 'hooks/useToday';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {useState} from 'react';
import {toast} from 'services/prompts';
import {
  countDue,
  getDateSort,
  listDueSiteIds,
} from 'services/records/due/lists';
import {exportDueList} from 'services/records/spreadsheets/exportDueList';
import {useWide} from 'theme/useWide';
import {makeColumns} from './columns';
import Filters, {FILTERS} from './Filters';
import NoticeSheet from './NoticeSheet';
import SiteRow from './SiteRow';
import styles from './styles';
import {useDueSites} from './useDueSites';

const words = strings.due;

/** `list` is the name of one of Home's tiles, a month such as '2027-03', or a day to be due by. */
function getTitle(list) {
  if (isDay(list)) {
    return words.by(formatDay(list));
  }
  return isDay(`${list}-01`)
    ? words.inMonth(formatMonth(list))
    : strings.home.tiles[list];
}

const startsSuburb = ({suburb}, previous) =>
  suburb !== null && (!previous || fold(previous.suburb) !== fold(suburb));

/** Reads for itself, so that its answer does not draw the list again. */
function Count({filter}) {
  const {data} = useRead(countDue, filter);
  return data ? words.count(data) : strings.loading;
}

export default function DueList({navigation, route}) {
  const {list} = route.params;
  const [sort, setSort] = useState(getDateSort(list));
  const [columns] = useState(makeColumns);
  const isWide = useWide();
  const [search, setSearch] = useState('');
  const [narrowed, setNarrowed] = useState(null);
  const filter = {list, search, ...FILTERS[narrowed], today: useToday()};
  const {pages, keepPlace} = useDueSites({...filter, sort});
  const choice = useChoice(listDueSiteIds, filter);
  const [bookingIds, setBookingIds] = useState(null);
  const [isTelling, setTelling] = useState(false);
  const [saveFile, isExporting] = useSaveFile();
  const exportList = () =>
    saveFile(`backflow-due-${list}.csv`, 'text/csv', db =>
      exportDueList(db, filter),
    );

  function finishBooking({bookedFor}) {
    toast(strings.booking.booked(formatDay(bookedFor)));
    choice.stop();
  }

  function open(row) {
    keepPlace(row);
    navigation.navigate(ROUTES.site, {list, siteId: row.id});
  }

  const renderRow = (row, previous) => (
    <>
      {startsSuburb(row, previous) ? (
        <Heading style={styles.suburb}>{row.suburb || words.noSuburb}</Heading>
      ) : null}
      <SiteRow row={row} onPress={() => open(row)} />
    </>
  );
  const tools = (
    <>
      <SearchBox value={search} onChange={setSearch} />
      <Filters
        list={list}
        sort={sort}
        onSort={setSort}
        narrowed={narrowed}
        onNarrow={setNarrowed}
      />
    </>
  );
  const telling = {
    label: strings.notices.send,
    onPress: () => setTelling(true),
  };
  const canTell = !choice.isOn && list !== 'booked' && pages.data?.length > 0;
  const renderDetails = () => (
    <Button
      kind="small"
      label={strings.notices.details}
      onPress={() => navigation.navigate(ROUTES.notices)}
    />
  );
  return (
    <Screen
      wide
      title={getTitle(list)}
      subtitle={<Count filter={filter} />}
      actions={
        <>
          <TitleButton
            minor
            icon="tray-arrow-up"
            label={words.export}
            disabled={isExporting}
            onPress={exportList}
          />
          <ChooseButton choice={choice} />
        </>
      }
      tools={tools}
      footer={
        canTell &&
        isWide && <Button kind="filled" icon="email-outline" {...telling} />
      }>
      <NoticeProgress>{renderDetails}</NoticeProgress>
      <List
        // A new filter starts at the top.
        key={`${narrowed} ${search}`}
        pages={pages}
        renderRow={renderRow}
        columns={columns}
        sort={sort}
        onSort={setSort}
        onOpen={open}
        floating={canTell}
        choice={choice}
        nameRow={row => joinParts([row.customer.name, formatSite(row.site)])}
        actions={
          <ButtonRow>
            <Button {...telling} disabled={choice.ids.length === 0} />
            <Button
              kind="filled"
              label={strings.booking.book(choice.ids.length)}
              disabled={choice.ids.length === 0}
              onPress={() => setBookingIds(choice.ids)}
            />
          </ButtonRow>
        }
        empty={
          <EmptyState
            icon="calendar-check-outline"
            {...(search || narrowed ? words.noMatch : words.empty)}
          />
        }
      />

      {canTell && !isWide ? (
        <FloatingButton icon="email-outline" {...telling} />
      ) : null}
      {bookingIds ? (
        <BookingSheet
          siteIds={bookingIds}
          list={list}
          onSaved={finishBooking}
          onClose={() => setBookingIds(null)}
        />
      ) : null}
      {isTelling ? (
        <NoticeSheet
          filter={filter}
          siteIds={choice.isOn ? choice.ids : null}
          onClose={() => setTelling(false)}
        />
      ) : null}
    </Screen>
  );
}
