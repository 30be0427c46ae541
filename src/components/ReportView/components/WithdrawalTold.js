import Banner from 'common/Banner/Banner';
import Button from 'common/Button/Button';
import {useWrite} from 'hooks/useWrite';
import strings from 'localization/strings';
import xor from 'lodash/xor';
import {updateRecord} from 'services/storage/edits';

const words = strings.filing.withdrawal;

/** Records which authorities the tester has told of a withdrawal, by phone or through a portal. */
export default function WithdrawalTold({test, untold, findParty}) {
  const write = useWrite();
  const {id: withdrawalId, toldIds} = test.withdrawal;
  const renderButton = (id, label) => (
    <Button
      label={label}
      onPress={() =>
        write(updateRecord, 'withdrawal', withdrawalId, {
          toldIds: xor(toldIds, [id]),
        })
      }
    />
  );
  return (
    <>
      {untold.map(({id, name}) => (
        <Banner key={id} tone="caution" text={words.tell(name)}>
          {renderButton(id, words.mark)}
        </Banner>
      ))}
      {toldIds
        .flatMap(id => findParty(id) ?? [])
        .map(({id, name}) => (
          <Banner key={id} text={words.told(name)}>
            {renderButton(id, words.unmark)}
          </Banner>
        ))}
    </>
  );
}
