import Button from 'common/Button/Button';
import strings from 'localization/strings';
import {useState} from 'react';
import CouldNotTestSheet from './CouldNotTestSheet';

/** Notes that a site's `deviceIds` could not be tested. */
export default function CouldNotTestButton({siteId, deviceIds, ...props}) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        icon="cancel"
        label={strings.couldNotTest.title}
        onPress={() => setOpen(true)}
        {...props}
      />
      {open ? (
        <CouldNotTestSheet
          siteId={siteId}
          deviceIds={deviceIds}
          onClose={() => setOpen(false)}
        />
      ) : null}
    </>
  );
}
