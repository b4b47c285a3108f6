import {createValueSource} from './create_value_source';

/** The `screenReader` service. `setEnabled(true)` is VoiceOver or TalkBack. */
export function createFakeScreenReader() {
  const {setValue, subscribe} = createValueSource(false);
  return {subscribe, setEnabled: setValue};
}
