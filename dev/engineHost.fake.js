import {createFrameHost} from './engine/frame_host';
import {createHostComponent} from './engine/host_component';

/** The real engine, in an iframe instead of a WebView. */
export function createFakeEngineHost(fileSystem) {
  return createHostComponent(createFrameHost(fileSystem, 'engine'));
}
