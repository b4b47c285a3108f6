import {execFileSync} from 'node:child_process';
import {existsSync, readFileSync} from 'node:fs';
import difference from 'lodash/difference';
import uniq from 'lodash/uniq';
import {readProjectFile} from '../../support/device/local_module';

function runAutolinking(command) {
  const args = [
    require.resolve('expo/bin/autolinking'),
    command,
    '--platform',
    'android',
    '--json',
  ];
  return JSON.parse(execFileSync(process.execPath, args));
}

function readLibraryManifests() {
  const expoProjects = runAutolinking('resolve').modules.flatMap(
    ({projects}) => projects,
  );
  const communityProjects = Object.values(
    runAutolinking('react-native-config').dependencies,
  ).map(({platforms}) => platforms.android);
  return [...expoProjects, ...communityProjects]
    .map(({sourceDir}) => `${sourceDir}/src/main/AndroidManifest.xml`)
    .filter(path => existsSync(path))
    .map(path => readFileSync(path, 'utf8'));
}

function getPermissionNames(elements) {
  return uniq(elements.map(element => element.match(/name="([^"]+)"/)[1]));
}

test('the release keeps only the network state permission of the linked libraries', () => {
  const manifests = [
    readProjectFile('android/app/src/release/AndroidManifest.xml'),
    readProjectFile('android/app/src/main/AndroidManifest.xml'),
    ...readLibraryManifests(),
  ];

  const elements = manifests.join('').match(/<uses-permission[^>]+>/g);
  const removals = elements.filter(element =>
    element.includes('tools:node="remove"'),
  );

  expect(
    difference(getPermissionNames(elements), getPermissionNames(removals)),
  ).toEqual(['android.permission.ACCESS_NETWORK_STATE']);
});

test.each(['VIEW', 'SEND', 'SEND_MULTIPLE'])(
  'the app receives the intent action %s',
  action => {
    expect(
      readProjectFile('android/app/src/main/AndroidManifest.xml'),
    ).toContain(`"android.intent.action.${action}"`);
  },
);
