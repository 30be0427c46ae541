import Button from 'common/Button/Button';
import strings from 'localization/strings';
import {useState} from 'react';

const MORE_AT_ONCE = 50;

/** The first few of a list that may be very long. `children` draws an item. */
export default function ShowMore({items, atFirst, children}) {
  const [shown, setShown] = useState(atFirst);
  return (
    <>
      {items.slice(0, shown).map(children)}
      {items.length > shown ? (
        <Button
          kind="small"
          label={strings.list.showMore}
          onPress={() => setShown(shown + MORE_AT_ONCE)}
        />
      ) : null}
    </>
  );
}
