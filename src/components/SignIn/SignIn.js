import Button from 'common/Button/Button';
import Connecting from 'common/Connecting/Connecting';
import Icon from 'common/Icon/Icon';
import {Row, Stack} from 'common/Layout/Layout';
import Logo from 'common/Logo/Logo';
import Banner from 'common/Banner/Banner';
import {Body, Figure} from 'common/Text/Text';
import strings from 'localization/strings';
import {ScrollView} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import {hostedPageRequested, selectSession} from 'store/session/slice';
import styles from './styles';

const words = strings.signIn;

/** The email and password are typed on the server's own page. */
export default function SignIn() {
  const dispatch = useDispatch();
  const {problem, connecting} = useSelector(selectSession);
  const opens = page => ({
    disabled: connecting,
    onPress: () => dispatch(hostedPageRequested(page)),
  });
  return (
    <SafeAreaView role="main" style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <Stack style={styles.welcome}>
          <Logo />
          <Figure role="heading">{strings.product}</Figure>
          <Body tone="muted">{words.pitch}</Body>
          {Object.entries(words.points).map(([icon, point]) => (
            <Row key={icon}>
              <Icon name={icon} />
              <Body>{point}</Body>
            </Row>
          ))}
        </Stack>
        <Stack>
          {problem ? <Banner tone="caution" text={problem} /> : null}
          {connecting ? <Connecting /> : null}
          <Button kind="filled" label={words.signIn} {...opens('sign-in')} />
          <Button label={words.signUp} {...opens('sign-up')} />
          <Button kind="small" label={words.forgot} {...opens('forgot')} />
        </Stack>
      </ScrollView>
    </SafeAreaView>
  );
}
