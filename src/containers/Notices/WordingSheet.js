import FormField from 'common/Form/FormField';
import FormSheet from 'common/Form/FormSheet';
import {Small} from 'common/Text/Text';
import {noticeWordingSchema, noticeWords} from 'domain/index';
import strings from 'localization/strings';
import {updateTester} from 'services/records/settings/tester';

const words = strings.notices.wording;

export default function WordingSheet({tester, onClose}) {
  return (
    <FormSheet
      title={words.title}
      schema={noticeWordingSchema}
      values={{
        noticeOpening: tester.noticeOpening || noticeWords.opening,
        noticeClosing: tester.noticeClosing || noticeWords.closing,
      }}
      save={updateTester}
      onClose={onClose}>
      <Small>{words.help}</Small>
      <FormField
        name="noticeOpening"
        kind="note"
        label={words.opening}
        hint={words.placeholders}
      />
      <FormField name="noticeClosing" kind="note" label={words.closing} />
    </FormSheet>
  );
}
