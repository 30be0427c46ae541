import Button from 'common/Button/Button';
import {ButtonRow} from 'common/Layout/Layout';
import Banner from 'common/Banner/Banner';
import DiscardQuestion from 'common/Sheet/DiscardQuestion';
import Sheet from 'common/Sheet/Sheet';
import {Body} from 'common/Text/Text';
import {isSignature} from 'domain/index';
import {useDatabase} from 'hooks/useDatabase';
import {useOneAtATime} from 'hooks/useOneAtATime';
import strings from 'localization/strings';
import {useState} from 'react';
import {saveSignature} from 'services/records/settings/tester';
import SignaturePad from './SignaturePad';

const words = strings.signature;

export default function SignatureSheet({onClose}) {
  const db = useDatabase();
  const [path, setPath] = useState('');
  const [asking, setAsking] = useState(false);
  const [failure, setFailure] = useState(null);
  const save = useOneAtATime(async () => {
    try {
      await saveSignature(db, path);
      onClose();
    } catch (error) {
      setFailure(error.message);
    }
  });

  // The pad is in the footer, where no scroll view can take its touches.
  const footer = (
    <>
      <SignaturePad path={path} onChange={setPath} />
      {asking ? (
        <DiscardQuestion onKeep={() => setAsking(false)} onDiscard={onClose} />
      ) : (
        <ButtonRow>
          {path ? (
            <Button label={words.clear} onPress={() => setPath('')} />
          ) : (
            <Button label={strings.cancel} onPress={onClose} />
          )}
          <Button
            kind="filled"
            label={strings.save}
            disabled={!isSignature(path)}
            onPress={save}
          />
        </ButtonRow>
      )}
    </>
  );
  return (
    <Sheet
      title={words.yours}
      footer={footer}
      onDismiss={path ? () => setAsking(true) : onClose}
      // The hand that signs often rests outside the sheet.
      onTouchOutside={() => path || onClose()}>
      <Body>{words.hint}</Body>
      {failure ? (
        <Banner tone="fail" title={strings.notSaved} text={failure} />
      ) : null}
    </Sheet>
  );
}
