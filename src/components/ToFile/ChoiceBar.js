import Button from 'common/Button/Button';
import {Grow, Row} from 'common/Layout/Layout';
import {Body} from 'common/Text/Text';
import strings from 'localization/strings';

const words = strings.filing;

export default function ChoiceBar({chosen, all, onChooseAll}) {
  return (
    <Row>
      <Grow>
        <Body aria-live="polite">{words.chosen(chosen.length)}</Body>
      </Grow>
      <Button
        kind="plain"
        label={all ? words.chooseNone : words.chooseAll}
        onPress={() => onChooseAll(!all)}
      />
    </Row>
  );
}
