import FadeIn from 'common/FadeIn/FadeIn';
import Doubt from 'common/Doubt/Doubt';
import Icon from 'common/Icon/Icon';
import {Grow} from 'common/Layout/Layout';
import {useAnnouncement} from 'common/FieldMessages/useAnnouncement';
import {Alarm, Small, Strong} from 'common/Text/Text';
import {joinParts, withDoubtAnswered} from 'domain/index';
import strings from 'localization/strings';
import {memo} from 'react';
import {View} from 'react-native';
import {tones} from 'theme/index';
import {useTextScale} from 'theme/textScale';
import {useFormPart} from '../formState';
import {getStatus} from '../readingState';
import styles, {getStatusRoom} from '../styles';

const words = strings.test;

const FAIL_ICON = <Icon name={tones.fail.icon} tone="fail" />;

/**
 * It lies ready over the hint, unseen and empty, and has no animation: the key
 * that makes a reading fail then only has to fill in a text.
 */
const Failure = memo(function Failure({cause, warning}) {
  return (
    <View style={[styles.failure, !cause && styles.unseen]}>
      {FAIL_ICON}
      <Alarm tone="fail">
        {cause ? words.wouldFail : ''}
        <Strong tone="fail">{cause ? `: ${cause}` : ''}</Strong>
        {cause && warning ? (
          <Small tone="caution">{`\n${warning}`}</Small>
        ) : null}
      </Alarm>
    </View>
  );
});

const Hint = memo(function Hint({text}) {
  return <Small>{text}</Small>;
});

function Messages({error, warnings}) {
  const tone = error ? 'fail' : 'caution';
  return (
    <FadeIn style={[styles.status, {backgroundColor: tones[tone].ground}]}>
      <Icon name={error ? 'alert-circle' : tones[tone].icon} tone={tone} />
      <Grow>
        {error ? <Strong tone="fail">{error}</Strong> : null}
        {warnings.map(warning => (
          <Small key={warning} tone="caution">
            {warning}
          </Small>
        ))}
      </Grow>
    </FadeIn>
  );
}

/** The line under a pressure: its `hint`, until there is more to say. All of them fit the same room, so nothing moves. */
export default function PressureStatus({valve, hint, edit}) {
  const {error, failure, high, notAbove, doubted, suggestion} = useFormPart(
    state => getStatus(state, valve),
  );
  const scale = useTextScale();
  const warnings = [notAbove, high].filter(Boolean);
  useAnnouncement(
    joinParts(
      [failure && `${words.wouldFail}: ${failure}`, error, ...warnings],
      '. ',
    ),
  );
  const answer = text =>
    edit(draft => withDoubtAnswered(draft, valve.field, text));

  function renderContent() {
    if (doubted) {
      return <Doubt text={doubted} suggestion={suggestion} onAnswer={answer} />;
    }
    return !failure && (error || warnings.length > 0) ? (
      <Messages error={error} warnings={warnings} />
    ) : (
      <Hint text={hint} />
    );
  }

  return (
    <View aria-live="polite" style={getStatusRoom(scale)}>
      {renderContent()}
      <Failure cause={failure} warning={notAbove} />
    </View>
  );
}
