import Clipboard from '@react-native-clipboard/clipboard';
import * as SplashScreen from 'expo-splash-screen';
import {cloudDrive} from './cloud_drive';
import ContextMenu from './context_menu';
import {device} from './device';
import {documentPicker} from './document_picker';
import EngineHost from './engine_host';
import {fileSystem} from './file_system';
import {incomingFiles} from './incoming_files';
import {keyValueStore} from './key_value_store';
import {networkMonitor} from './network_monitor';
import {pdfRasterizer} from './pdf_rasterizer';
import {screenReader} from './screen_reader';
import {shareSheet} from './share_sheet';
import StylusInput from './stylus_input';
import {toast} from './toast';
import {zipArchive} from './zip_archive';

/** The services of `createApp` on iOS and Android. */
export function createDeviceServices() {
  return {
    fileSystem,
    keyValueStore,
    zipArchive,
    documentPicker,
    shareSheet,
    incomingFiles,
    networkMonitor,
    cloudDrive,
    pdfRasterizer,
    clipboard: {setText: text => Clipboard.setString(text)},
    toast,
    splashScreen: {hide: () => SplashScreen.hide()},
    screenReader,
    device,
    ContextMenu,
    EngineHost,
    StylusInput,
  };
}
