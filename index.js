import {registerRootComponent} from 'expo';
import {preventAutoHideAsync} from 'expo-splash-screen';
import {createApp} from './src/create_app';
import {createDeviceServices} from './src/platform/create_device_services';

// The app hides the launch screen once it has loaded the theme and the Library.
preventAutoHideAsync();

const {App} = createApp(createDeviceServices());

registerRootComponent(App);
