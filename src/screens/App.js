import {useFonts} from 'expo-font';
import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {AppState, StyleSheet} from 'react-native';
import {SheetProvider} from 'react-native-actions-sheet';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import ErrorBoundary from '../components/common/error_boundary';
import {useEnvironment, useStores} from '../components/context/stores';
import {ThemeContext, useTheme} from '../components/context/theme';
import EngineView from '../components/engine/engine_view';
import ExportDialogs from '../components/export/export_dialogs';
import ImportDialogs from '../components/import/import_dialogs';
import ExportPasswordDialog from '../components/export/export_password_dialog';
import '../components/sheets/sheets';
import ConflictDialog from '../components/sync/conflict_dialog';
import i18n from '../locales';
import {FONT_ASSETS} from '../theme/font_assets';
import {THEMES} from '../theme/themes';
import LaunchErrorScreen from './errors/LaunchError';
import UnexpectedErrorScreen from './errors/UnexpectedError';
import MainStack from './stacks/MainStack';

function useAppStateUpdates(root) {
  const {device} = useEnvironment();
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      root.setAppActive(state === 'active');
      // Android changes an app's language without restarting it.
      i18n.changeLanguage(device.languageCode);
    });
    return () => subscription.remove();
  }, [device, root]);
}

const AppContent = observer(function AppContent() {
  const {launchErrorCode} = useStores();
  const {device, splashScreen} = useEnvironment();
  const {isDark} = useTheme();

  useEffect(() => {
    device.setColorScheme(isDark ? 'dark' : 'light');
  }, [device, isDark]);

  useEffect(() => {
    splashScreen.hide();
  }, [splashScreen]);

  if (launchErrorCode) {
    return <LaunchErrorScreen />;
  }
  return (
    <ErrorBoundary FallbackComponent={UnexpectedErrorScreen}>
      <SheetProvider>
        <MainStack />
        <ImportDialogs />
        <ExportDialogs />
        <ExportPasswordDialog />
        <ConflictDialog />
      </SheetProvider>
    </ErrorBoundary>
  );
});

export default observer(function App() {
  const root = useStores();
  const theme = THEMES[root.settings.theme];
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const hasFontResult = areFontsLoaded || Boolean(fontError);
  const hasLaunchResult = root.isReady || root.launchErrorCode !== null;
  useAppStateUpdates(root);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ThemeContext value={theme}>
          <EngineView />
          {hasFontResult && hasLaunchResult && <AppContent />}
        </ThemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
});

const styles = StyleSheet.create({root: {flex: 1}});
