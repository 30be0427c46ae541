import Banner from 'common/Banner/Banner';
import Button from 'common/Button/Button';
import strings from 'localization/strings';
import {useEffect, useState} from 'react';
import {readInstallOffer} from 'services/homeScreen';

const words = strings.installOffer;

export default function InstallBanner() {
  const [offer, setOffer] = useState(null);
  useEffect(() => {
    readInstallOffer().then(setOffer);
  }, []);
  if (!offer) {
    return null;
  }
  const {install, decline} = offer;
  const closeWith = action => () => {
    setOffer(null);
    action();
  };
  return (
    <Banner
      tone="caution"
      icon="cellphone-arrow-down"
      title={words.title}
      text={install ? words.text : words.inSafari}>
      {install && <Button label={words.install} onPress={closeWith(install)} />}
      <Button kind="small" label={words.decline} onPress={closeWith(decline)} />
    </Banner>
  );
}
