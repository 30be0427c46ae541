import DateField from 'common/Field/DateField';
import ToggleField from 'common/Field/ToggleField';
import FormField from 'common/Form/FormField';
import {useFieldValues} from 'common/Form/FieldScope';
import FoldedFields from 'common/Form/FoldedFields';
import FormSheet from 'common/Form/FormSheet';
import ListRow from 'common/List/ListRow';
import Banner from 'common/Banner/Banner';
import {authoritySchema, getDefaults, labels} from 'domain/index';
import {useRead} from 'hooks/useRead';
import {useResendOffer} from 'hooks/useResendOffer';
import strings from 'localization/strings';
import {newId} from 'services/ids';
import {findLikeAuthorities} from 'services/records/entry/authorities';
import {saveRecord} from 'services/storage/edits';

const words = strings.authority;

/** Points out a namesake, which `onPick` can take in its place. It does not block the save. */
function SimilarAuthorities({onPick}) {
  const [id, name] = useFieldValues('id', 'name');
  const {data: alike = []} = useRead(findLikeAuthorities, {id, name});
  return alike.length > 0 ? (
    <Banner tone="caution" text={words.alike}>
      {onPick &&
        alike.map(other => (
          <ListRow
            key={other.id}
            title={words.use(other.name)}
            lines={[other.reportEmail]}
            onPress={() => onPick(other)}
          />
        ))}
    </Banner>
  ) : null;
}

function LicenceFields() {
  const [licenceNo] = useFieldValues('licenceNo');
  return (
    <>
      <FormField
        name="licenceNo"
        label={labels.testerNo}
        kind="code"
        hint={words.testerNoHint}
      />
      {licenceNo ? (
        <FormField
          name="licenceExpiry"
          label={labels.testerNoExpiry}
          as={DateField}
          optional
        />
      ) : null}
    </>
  );
}

/** Edits `authority`, or adds one. `onSaved` may get a stored namesake instead. */
export default function AuthoritySheet({authority, onSaved, onClose}) {
  const offerResend = useResendOffer();
  function pickInstead(other) {
    onSaved(other);
    onClose();
  }
  return (
    <FormSheet
      title={authority ? words.edit : words.add}
      schema={authoritySchema}
      values={authority ?? {...getDefaults('authority'), id: newId(), name: ''}}
      save={(db, record, base) => saveRecord(db, 'authority', record, base)}
      onSaved={saved => {
        onSaved?.(saved);
        offerResend(authority, saved);
      }}
      onClose={onClose}>
      <FormField name="name" label={words.name} required />
      <SimilarAuthorities onPick={onSaved && pickInstead} />
      <FormField name="reportEmail" label={words.email} kind="email" />
      <FoldedFields
        inline
        names={['repairDays', 'filingDays', 'licenceNo', 'licenceExpiry']}
        title={words.rules}
        summary={words.rulesSummary}>
        <FormField
          name="fixedDueDates"
          as={ToggleField}
          label={labels.fixedDueDates}
          hint={words.fixedHint}
        />
        <FormField
          name="repairDays"
          label={labels.repairDays}
          kind="whole"
          required
        />
        <FormField
          name="filingDays"
          label={labels.filingDays}
          kind="whole"
          hint={words.filingHint}
        />
        <LicenceFields />
      </FoldedFields>
    </FormSheet>
  );
}
