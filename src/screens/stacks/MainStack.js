import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {observer} from 'mobx-react';
import {useEffect, useState} from 'react';
import {useStores} from '../../components/context/stores';
import {useTheme} from '../../components/context/theme';
import LibraryScreen from '../library/Library';
import ReaderScreen from '../reader/Reader';
import AboutScreen from '../settings/About';
import LicenseScreen from '../settings/License';
import LicensesScreen from '../settings/Licenses';
import SettingsScreen from '../settings/Settings';

const Stack = createNativeStackNavigator();

// The back swipe would take strokes and pans that start near the left edge.
const READER_OPTIONS = {gestureEnabled: false};

/** Keeps showing a closed Reader while its screen slides out. */
const ReaderRoute = observer(function ReaderRoute() {
  const {reader} = useStores();
  const [shown, setShown] = useState({reader, key: 0});
  if (reader && reader !== shown.reader) {
    setShown({reader, key: shown.key + 1});
  }
  return shown.reader && <ReaderScreen key={shown.key} reader={shown.reader} />;
});

/** The Reader route is on the stack exactly while `root.reader` exists. */
export default observer(function MainStack() {
  const root = useStores();
  const theme = useTheme();
  const navigation = useNavigationContainerRef();
  const [isNavigationReady, setNavigationReady] = useState(false);
  const hasReader = root.reader !== null;

  useEffect(() => {
    if (!isNavigationReady) {
      return;
    }
    if (hasReader) {
      navigation.navigate('Reader');
    } else if (navigation.getCurrentRoute().name === 'Reader') {
      navigation.goBack();
    }
  }, [hasReader, isNavigationReady, navigation]);

  // React Native's StatusBar has no effect from iOS 27.
  const screenOptions = {
    headerShown: false,
    statusBarStyle: theme.isDark ? 'light' : 'dark',
  };

  // Android's Back button removes the route without going through the store.
  const readerListeners = {beforeRemove: () => root.closeReader()};

  return (
    <NavigationContainer
      ref={navigation}
      onReady={() => setNavigationReady(true)}
      theme={{
        ...DefaultTheme,
        dark: theme.isDark,
        colors: {...DefaultTheme.colors, background: theme.colors.background},
      }}>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="Library" component={LibraryScreen} />
        <Stack.Screen
          name="Reader"
          component={ReaderRoute}
          options={READER_OPTIONS}
          listeners={readerListeners}
        />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
        <Stack.Screen name="License" component={LicenseScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
});
