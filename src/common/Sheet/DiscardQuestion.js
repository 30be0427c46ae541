import Banner from 'common/Banner/Banner';
import Button from 'common/Button/Button';
import {ButtonRow} from 'common/Layout/Layout';
import strings from 'localization/strings';

/** Takes the place of a sheet's buttons, because iOS shows one modal at a time. */
export default function DiscardQuestion({onKeep, onDiscard}) {
  return (
    <>
      <Banner tone="caution" title={strings.leave.title} />
      <ButtonRow>
        <Button label={strings.leave.cancel} onPress={onKeep} />
        <Button
          kind="filled"
          label={strings.leave.action}
          onPress={onDiscard}
        />
      </ButtonRow>
    </>
  );
}
