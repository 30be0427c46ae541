import Button from 'common/Button/Button';
import TimeField from 'common/Field/TimeField';
import FormField from 'common/Form/FormField';
import FormSheet from 'common/Form/FormSheet';
import {Row} from 'common/Layout/Layout';
import VisitDayField from 'containers/VisitDayField/VisitDayField';
import {bookingFormSchemaOn} from 'domain/index';
import {useToday} from 'hooks/useToday';
import {useWrite} from 'hooks/useWrite';
import strings from 'localization/strings';
import {toast} from 'services/prompts';
import {
  bookSuggested,
  bookVisits,
  cancelVisit,
  changeVisit,
} from 'services/records/due/bookingEdits';
import BookedDevicesField from './BookedDevicesField';

const words = strings.booking;

/** Books one day for some sites, which may be from a due `list`, or changes a site's open `visit`. */
export default function BookingSheet({siteIds, list, visit, onSaved, onClose}) {
  const today = useToday();
  const write = useWrite();
  const filter = {siteIds, list, today};
  const {bookedFor = null, time, note = ''} = visit?.booking ?? {};

  async function save(db, {deviceIds, ...values}) {
    if (visit) {
      return changeVisit(db, visit, {...values, deviceIds, today});
    }
    if (!deviceIds) {
      return bookSuggested(db, filter, values);
    }
    const devices = deviceIds.map(id => ({id, siteId: siteIds[0]}));
    return bookVisits(db, {...values, devices, today});
  }

  async function cancel() {
    if (await write(cancelVisit, visit)) {
      toast(words.removed);
      onClose();
    }
  }

  return (
    <FormSheet
      title={visit ? words.change : words.book(siteIds.length)}
      schema={bookingFormSchemaOn(today)}
      values={{
        bookedFor,
        time: time ?? '',
        note,
        deviceIds: visit?.awaitedIds ?? null,
      }}
      save={save}
      onSaved={onSaved}
      onClose={onClose}>
      <FormField name="bookedFor" as={VisitDayField} label={words.bookedFor} />
      <FormField name="time" as={TimeField} label={words.time} />
      <FormField name="note" kind="sentence" label={words.note} />
      <FormField
        name="deviceIds"
        as={BookedDevicesField}
        label={words.devices}
        filter={filter}
        visit={visit}
      />
      {visit ? (
        <Row>
          <Button
            kind="small"
            icon="calendar-remove"
            label={words.remove}
            onPress={cancel}
          />
        </Row>
      ) : null}
    </FormSheet>
  );
}
