import Appear from 'common/Appear/Appear';
import Doubt from 'common/Doubt/Doubt';
import Icon from 'common/Icon/Icon';
import {Grow} from 'common/Layout/Layout';
import {useAnnouncement} from 'common/Remark/useAnnouncement';
import {Alarm, Small, Strong} from 'common/Text/Text';
import {joinParts, withDoubtAnswered} from 'domain/index';
import strings from 'localization/strings';
import {View} from 'react-native';
import {tones} from 'theme/index';
import {useTextScale} from 'theme/textScale';
import {useFormPart} from '../formState';
import {getStatus} from '../readingState';
import styles, {STATUS_HEIGHT} from '../styles';

const words = strings.test;

function Remarks({error, failure, warnings}) {
  useAnnouncement(
    joinParts(
      [failure && `${words.wouldFail}: ${failure}`, error, ...warnings],
      '. ',
    ),
  );
  const tone = error || failure ? 'fail' : 'caution';
  return (
    <Appear
      style={[
        styles.status,
        {backgroundColor: tones[tone].ground},
        failure && styles.failing,
      ]}>
      <Icon name={error ? 'alert-circle' : tones[tone].icon} tone={tone} />
      <Grow>
        {failure ? (
          <Alarm tone="fail">
            {words.wouldFail}
            <Strong tone="fail">: {failure}</Strong>
          </Alarm>
        ) : null}
        {error ? <Strong tone="fail">{error}</Strong> : null}
        {warnings.map(warning => (
          <Small key={warning} tone="caution">
            {warning}
          </Small>
        ))}
      </Grow>
    </Appear>
  );
}

/** The line under a pressure: its `hint`, until there is more to say. All of them fit the same room, so nothing moves. */
export default function PressureStatus({valve, hint, edit}) {
  const {error, failure, high, notAbove, doubted, suggestion} = useFormPart(
    state => getStatus(state, valve),
  );
  const scale = useTextScale();
  const warnings = [notAbove, high].filter(Boolean);
  const answer = value =>
    edit(draft => withDoubtAnswered(draft, valve.field, value));

  function renderContent() {
    if (doubted) {
      return <Doubt text={doubted} suggestion={suggestion} onAnswer={answer} />;
    }
    return error || failure || warnings.length > 0 ? (
      <Remarks error={error} failure={failure} warnings={warnings} />
    ) : (
      <View style={[styles.status, styles.resting]}>
        <Small>{hint}</Small>
      </View>
    );
  }

  // Larger text wraps, so it needs more lines as well as taller ones.
  const minHeight = STATUS_HEIGHT * scale ** 2;
  return (
    <View aria-live="polite" style={{minHeight}}>
      {renderContent()}
    </View>
  );
}
