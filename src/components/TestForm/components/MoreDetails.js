import {useAnchor} from 'common/Field/Field';
import TimeField from 'common/Field/TimeField';
import Collapsible from 'common/Collapsible/Collapsible';
import {
  formatTime,
  INSTALLATIONS,
  joinParts,
  parseTime,
  printed,
} from 'domain/index';
import strings from 'localization/strings';
import {View} from 'react-native';
import {getProblem, useField, useFormPart} from '../formState';
import DraftChoice from './DraftChoice';
import DraftText from './DraftText';
import UnitChoice from './UnitChoice';

const words = strings.test;

const INSTALLATION_OPTIONS = INSTALLATIONS.map(value => ({
  value,
  label: printed.installations[value],
}));

const ANSWERS = [true, false].map(value => ({
  value,
  label: printed.yesNo[value],
}));

/** What the fold holds. Much of it is filled in unasked, and so has to be seen. */
const summarize = ({testTime, installation, properlyInstalled, comments}) =>
  joinParts(
    [
      parseTime(testTime ?? '') && formatTime(parseTime(testTime)),
      printed.installations[installation],
      words.installed[properlyInstalled],
      comments?.trim() && printed.comments,
    ],
    ' · ',
  );

/** What some authorities ask for, folded away. */
export default function MoreDetails({inspected, edit, flow}) {
  const {summary, error, correcting} = useFormPart(state => ({
    summary: summarize(state.draft),
    // A time is not wrong for being half typed, so this waits for Complete.
    error: getProblem(state, 'testTime'),
    correcting: Boolean(state.draft.replacesId),
  }));
  const time = useField('testTime');
  return (
    <View ref={useAnchor(flow.getAnchor('testTime'))} collapsable={false}>
      <Collapsible
        summary={
          summary || (inspected ? words.moreOfInspection : words.moreSummary)
        }
        keepOpen={Boolean(error)}>
        <TimeField
          {...time}
          label={printed.testTime}
          error={error}
          onChange={testTime => edit({testTime})}
        />
        <DraftChoice
          name="installation"
          label={printed.installation}
          options={INSTALLATION_OPTIONS}
          edit={edit}
        />
        <DraftChoice
          name="properlyInstalled"
          label={printed.properlyInstalled}
          options={ANSWERS}
          edit={edit}
        />
        {inspected ? null : (
          <DraftText
            name="comments"
            kind="note"
            label={printed.comments}
            edit={edit}
          />
        )}
        {correcting || inspected ? null : <UnitChoice edit={edit} />}
      </Collapsible>
    </View>
  );
}
