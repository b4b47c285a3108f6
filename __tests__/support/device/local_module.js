import {readFileSync} from 'node:fs';
import path from 'node:path';
import kebabCase from 'lodash/kebabCase';
import {Platform} from 'react-native';

const PROJECT_DIRECTORY = path.join(__dirname, '../../..');

export function readProjectFile(filePath) {
  return readFileSync(path.join(PROJECT_DIRECTORY, filePath), 'utf8');
}

/** The Swift or Kotlin definition of a module in modules/. */
export function readModuleDefinition(moduleName) {
  const filePath = Platform.select({
    ios: `ios/${moduleName}Module.swift`,
    android: `android/src/main/java/app/galpi/${moduleName.toLowerCase()}/${moduleName}Module.kt`,
  });
  return readProjectFile(`modules/${kebabCase(moduleName)}/${filePath}`);
}

function parseFunctions(definition) {
  const matches = definition.matchAll(/AsyncFunction[^(]*\("(\w+)"\) \{(.*)/g);
  return [...matches].map(([, name, signature]) => ({
    name,
    parameterCount: signature.split('->')[0].split(':').length - 1,
  }));
}

/**
 * Installs a mock of a module in modules/. Its functions, parameter counts and
 * events come from the native source, so an adapter that disagrees with it fails.
 */
export function installLocalModule(moduleName) {
  const definition = readModuleDefinition(moduleName);
  const emitter = new globalThis.expo.EventEmitter();
  const mocks = {emit: (eventName, event) => emitter.emit(eventName, event)};
  const nativeModule = {
    addListener(eventName, listener) {
      expect(definition).toMatch(new RegExp(`Events\\(.*"${eventName}"`));
      return emitter.addListener(eventName, listener);
    },
  };
  for (const {name, parameterCount} of parseFunctions(definition)) {
    mocks[name] = jest.fn();
    nativeModule[name] = async (...args) => {
      expect(args).toHaveLength(parameterCount);
      return mocks[name](...args);
    };
  }
  const [, registeredName] = definition.match(/Name\("(\w+)"\)/);
  globalThis.expo.modules[registeredName] = nativeModule;
  return mocks;
}
