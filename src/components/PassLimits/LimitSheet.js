import Doubt from 'common/Doubt/Doubt';
import TextField from 'common/Field/TextField';
import ToggleField from 'common/Field/ToggleField';
import FormField from 'common/Form/FormField';
import FormSheet from 'common/Form/FormSheet';
import {
  doubtLimit,
  formatDecimal,
  formatPressure,
  getDefaultCriteria,
  hasReliefCheck,
  readEntry,
  terms,
  typedCriteriaSchema,
} from 'domain/index';
import strings from 'localization/strings';
import mapValues from 'lodash/mapValues';
import {saveCriteria} from 'services/records/settings/passLimits';

const words = strings.limits;

/** A stored or default value needs no question. */
const accepted = value => ({text: formatDecimal(value), kept: true});

/** An odd limit is asked about when Save is tapped, and in place, because iOS shows one modal at a time. */
function LimitField({ref, label, unit, usual, value, error, onChange}) {
  const doubt =
    error && doubtLimit({...value, ...readEntry(value.text, unit)}, usual);
  return (
    <>
      <TextField
        ref={ref}
        kind="decimal"
        label={strings.withUnit(label, unit)}
        value={value.text}
        error={doubt ? undefined : error}
        hint={words.usual(formatPressure(usual, unit))}
        onChange={text => onChange({text})}
      />
      {doubt ? (
        <Doubt
          {...doubt}
          text={value.text}
          onAnswer={text => onChange({text, kept: true})}
        />
      ) : null}
    </>
  );
}

function BufferField(props) {
  const {value, usual, onChange} = props;
  return (
    <>
      <ToggleField
        label={words.useBuffer}
        hint={words.bufferAbout}
        value={Boolean(value)}
        onChange={isOn => onChange(isOn ? accepted(usual) : null)}
      />
      {value ? <LimitField {...props} label={words.buffer} /> : null}
    </>
  );
}

/** Edits an `entry` of the table of limits. */
export default function LimitSheet({title, entry, onClose}) {
  const {deviceType, unit, limits, options} = entry;
  const usual = getDefaultCriteria(deviceType, unit);
  return (
    <FormSheet
      title={title}
      schema={typedCriteriaSchema(unit, usual)}
      values={{
        limits: mapValues(limits, accepted),
        cv2MarkOnly: Boolean(options.cv2MarkOnly),
        buffer: options.buffer ? accepted(options.buffer) : null,
      }}
      save={(db, criteria) => saveCriteria(db, entry, criteria)}
      onClose={onClose}>
      {Object.keys(limits).map(field => (
        <FormField
          key={field}
          name={`limits.${field}`}
          as={LimitField}
          label={terms.fields[field]}
          unit={unit}
          usual={usual.limits[field]}
        />
      ))}
      {hasReliefCheck(deviceType) ? (
        <>
          <FormField
            name="cv2MarkOnly"
            as={ToggleField}
            label={words.cv2MarkOnly}
            hint={words.cv2MarkOnlyAbout}
          />
          <FormField
            name="buffer"
            as={BufferField}
            unit={unit}
            usual={usual.buffer}
          />
        </>
      ) : null}
    </FormSheet>
  );
}
