import {StoreContext} from './components/context/stores';
import i18n from './locales';
import App from './screens/App';
import {createRootStore} from './stores/create_root_store';

/**
 * The only seam between the app and its platform. docs/architecture.md lists
 * the services.
 */
export function createApp(services) {
  i18n.changeLanguage(services.device.languageCode);
  const root = createRootStore(services);
  root.initialize();

  function GalpiApp() {
    return (
      <StoreContext value={root}>
        <App />
      </StoreContext>
    );
  }

  return {App: GalpiApp, root};
}
