import Bound from 'common/Form/Bound';
import FormSheet from 'common/Form/FormSheet';
import {authoritySchema} from 'domain/index';
import strings from 'localization/strings';
import {newId} from 'services/ids';
import {saveRecord} from 'services/records/edits';

/** Edits `authority`, or adds one. */
export default function AuthoritySheet({authority, ...props}) {
  return (
    <FormSheet
      title={authority ? strings.authority.edit : strings.authority.add}
      schema={authoritySchema}
      values={authority ?? {id: newId(), name: '', reportEmail: ''}}
      save={(db, record, base) => saveRecord(db, 'authority', record, base)}
      {...props}>
      <Bound name="name" label={strings.authority.name} />
      <Bound name="reportEmail" label={strings.authority.email} kind="email" />
    </FormSheet>
  );
}
