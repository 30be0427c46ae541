import {BLANK_READING, FIELDS_BY_TYPE, formatReading} from 'domain/index';
import strings from 'localization/strings';
import ReadingCard from './ReadingCard';

const words = strings.test;

/** An earlier reading, shown beside the field and never put in it. */
function hintFor(field, {draft, basis, lastReport}) {
  const earlier = basis.before ?? (draft.replacesId ? null : lastReport);
  const reading = earlier?.readings[field];
  const phrase = basis.before ? words.beforeRepair : words.lastTest;
  return reading && phrase(formatReading(reading, earlier.unit));
}

export default function Readings(props) {
  const {draft, basis, review, edit, problemOf, anchorOf} = props;
  const fields = FIELDS_BY_TYPE[basis.header.device.type];
  return fields.map((field, place) => {
    const reading = draft.readings[field] ?? BLANK_READING;
    const {failure, unusuallyHigh} = review.fields[field];
    return (
      <ReadingCard
        key={field}
        ref={anchorOf(field)}
        next={fields[place + 1] && anchorOf(fields[place + 1])}
        field={field}
        reading={reading}
        unit={draft.unit}
        limit={basis.limits[field]}
        hint={hintFor(field, props)}
        problem={problemOf(field, reading.text.trim())}
        markProblem={problemOf(`${field}Mark`)}
        failure={failure}
        unusuallyHigh={unusuallyHigh}
        notBelowCv1={
          field === 'relief' && review.warnings.includes('cv1NotAboveRelief')
        }
        edit={edit}
      />
    );
  });
}
