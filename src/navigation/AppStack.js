import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {guardLastTouch} from 'common/DoubleTapGuard/doubleTap';
import ErrorBoundary from 'common/ErrorBoundary/ErrorBoundary';
import Screen from 'common/Screen/Screen';
import SignIn from 'components/SignIn/SignIn';
import Starting from 'components/Starting/Starting';
import AfterFirstSync from 'containers/FirstSync/AfterFirstSync';
import strings from 'localization/strings';
import {Platform} from 'react-native';
import {useSelector} from 'react-redux';
import {selectSession} from 'store/session/slice';
import {colors} from 'theme/index';
import {OPEN_DURING_FIRST_SYNC, PATHS, ROUTES} from './routes';
import {getScreens} from './screens';

const Stack = createNativeStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: {...DefaultTheme.colors, background: colors.ground},
};

// Addresses give a browser its Back button and reload. A phone has no use for them.
const makeLinking = first => ({
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {initialRouteName: first, screens: PATHS},
});

const WaitingScreen = props => <Screen title={strings.product} {...props} />;

// Each screen has its own boundary, so those under it keep what was typed in them.
const screenLayout = ({navigation, route, children}) => (
  <ErrorBoundary
    onGoHome={() => navigation.canGoBack() && navigation.popToTop()}>
    {OPEN_DURING_FIRST_SYNC.includes(route.name) ? (
      children
    ) : (
      <AfterFirstSync Frame={WaitingScreen}>{children}</AfterFirstSync>
    )}
  </ErrorBoundary>
);

export default function AppStack() {
  const {status} = useSelector(selectSession);
  if (status === 'starting' || status === 'blocked') {
    return <Starting />;
  }
  const signedIn = status === 'signedIn';
  const first = signedIn ? ROUTES.home : ROUTES.signIn;
  return (
    <NavigationContainer
      key={first}
      theme={THEME}
      onStateChange={guardLastTouch}
      linking={makeLinking(first)}
      documentTitle={{formatter: () => strings.product}}>
      <Stack.Navigator
        initialRouteName={first}
        screenLayout={screenLayout}
        screenOptions={{headerShown: false}}>
        {Object.entries(signedIn ? getScreens() : {signIn: SignIn}).map(
          ([name, screen]) => (
            <Stack.Screen key={name} name={ROUTES[name]} component={screen} />
          ),
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
