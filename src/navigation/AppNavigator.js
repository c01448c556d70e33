import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useDispatch } from 'react-redux';
import { IconButton } from '../components/IconButton.js';
import { flushEdits } from '../store/autosaveThunks.js';
import { useTheme } from '../theme/useTheme.js';
import { resumeInterruptedPhoto } from './resumeInterruptedPhoto.js';
import { ROUTES } from './routes.js';
import { SCREEN_LOADERS } from './screenLoaders.js';

const Stack = createNativeStackNavigator();

function createNavigationTheme({ isDark, colors }) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
    },
  };
}

function getScreenOptions({ navigation, route }) {
  if (route.name === ROUTES.catalogs) return { title: '' };

  // A second tap can be queued behind the first, and would close the screen below as well.
  function goBackOnce() {
    if (navigation.isFocused()) navigation.goBack();
  }

  return {
    title: '',
    // From iOS 26 a swipe anywhere goes back, which would take over panning a photo or the plan.
    fullScreenGestureEnabled: false,
    headerBackVisible: false,
    headerLeft: () => <IconButton icon="arrow-left" label="Back" onPress={goBackOnce} />,
  };
}

export function AppNavigator() {
  const dispatch = useDispatch();
  const navigationRef = useNavigationContainerRef();
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={createNavigationTheme(useTheme())}
      direction="ltr"
      onReady={() => dispatch(resumeInterruptedPhoto(navigationRef))}
      onStateChange={() => dispatch(flushEdits())}
    >
      <Stack.Navigator initialRouteName={ROUTES.catalogs} screenOptions={getScreenOptions}>
        {Object.entries(SCREEN_LOADERS).map(([name, loadScreen]) => (
          <Stack.Screen key={name} name={name} getComponent={loadScreen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
