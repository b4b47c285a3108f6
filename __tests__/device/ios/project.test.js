import {version} from '../../../package.json';
import {readProjectFile} from '../../support/device/local_module';

test('both build configurations have the version of package.json', () => {
  const project = readProjectFile('ios/Galpi.xcodeproj/project.pbxproj');

  expect(project.match(/(?<=MARKETING_VERSION = )[^;]+/g)).toEqual([
    version,
    version,
  ]);
});

test('the privacy manifest declares no collected data', () => {
  expect(readProjectFile('ios/Galpi/PrivacyInfo.xcprivacy')).toMatch(
    /<key>NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/,
  );
});

test('a device backup includes the Library records', () => {
  expect(readProjectFile('ios/Galpi/Info.plist')).toMatch(
    /<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/,
  );
});

test('Info.plist lets the native stack set the status bar style', () => {
  expect(readProjectFile('ios/Galpi/Info.plist')).toMatch(
    /<key>UIViewControllerBasedStatusBarAppearance<\/key>\s*<true\/>/,
  );
});

test('Info.plist has the purpose string that linking Photos requires', () => {
  expect(readProjectFile('ios/Galpi/Info.plist')).toContain(
    '<key>NSPhotoLibraryUsageDescription</key>',
  );
});

test('other apps can open the four document types in this one', () => {
  const contentTypes = readProjectFile('ios/Galpi/Info.plist').match(
    /(?<=LSItemContentTypes<\/key>\s*<array>\s*<string>)[^<]+/g,
  );

  expect(contentTypes).toEqual([
    'com.hancom.hwp',
    'com.hancom.hwpx',
    'com.adobe.pdf',
    'app.galpi.hopa',
  ]);
});
