import { DOMParser } from '@xmldom/xmldom';

import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import { findFiles } from '../../scripts/projectPaths';
import { darkColors, lightColors } from '../../src/theme/colors';
import { readImageWidth, readProjectText, readSourceCode } from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';

const buildScript = readSourceCode('android/app/build.gradle');

function readKotlinCode(className: string): string {
  return readSourceCode(`${MAIN_DIRECTORY}/java/app/keyfold/${className}.kt`);
}

function findElements(path: string, tagName: string) {
  const xml = readProjectText(`${MAIN_DIRECTORY}/${path}`);
  return [...new DOMParser().parseFromString(xml, 'text/xml').getElementsByTagName(tagName)];
}

function readAttributes(path: string, tagName: string, attributeName: string) {
  return findElements(path, tagName).map(element => element.getAttribute(attributeName));
}

describe('manifest', () => {
  test.each([
    ['application', 'android:allowBackup', 'false'],
    ['application', 'android:dataExtractionRules', '@xml/data_extraction_rules'],
    ['application', 'android:networkSecurityConfig', '@xml/network_security_config'],
    ['application', 'android:localeConfig', '@xml/locale_config'],
    ['activity', 'android:windowSoftInputMode', 'adjustResize'],
  ])('<%s> sets %s to %s', (tagName, attributeName, expectedValue) => {
    expect(readAttributes('AndroidManifest.xml', tagName, attributeName)).toEqual([expectedValue]);
  });

  test('requests only network access, and storage access up to Android 9', () => {
    const permissions = findElements('AndroidManifest.xml', 'uses-permission').map(element => [
      element.getAttribute('android:name'),
      element.getAttribute('android:maxSdkVersion'),
    ]);

    expect(permissions).toEqual([
      ['android.permission.INTERNET', null],
      ['android.permission.WRITE_EXTERNAL_STORAGE', '28'],
    ]);
  });

  test('targets API 36, the last level at which LAN access needs no permission', () => {
    expect(readSourceCode('android/build.gradle')).toContain('targetSdkVersion = 36');
  });
});

describe('resources', () => {
  test('allow HTTP to local runners in release builds', () => {
    const path = 'res/xml/network_security_config.xml';

    expect(readAttributes(path, 'base-config', 'cleartextTrafficPermitted')).toEqual(['true']);
  });

  test.each(['cloud-backup', 'device-transfer'])('exclude all data from %s', tagName => {
    const domains = findElements('res/xml/data_extraction_rules.xml', 'exclude')
      .filter(element => element.parentNode?.nodeName === tagName)
      .map(element => element.getAttribute('domain'));

    expect(domains).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
  });

  test.each([
    { directory: 'values', colors: lightColors },
    { directory: 'values-night', colors: darkColors },
  ])('in $directory use the colours of the theme', ({ directory, colors }) => {
    const entries = findElements(`res/${directory}/colors.xml`, 'color').map(element => [
      element.getAttribute('name'),
      element.textContent,
    ]);

    expect(Object.fromEntries(entries)).toMatchObject({
      background: colors.background,
      accent: colors.accent,
    });
  });

  test('include every file that an XML file references', () => {
    const references = findFiles(MAIN_DIRECTORY, /\.xml$/).flatMap(path => [
      ...readProjectText(path).matchAll(/@(drawable|mipmap|xml)\/(\w+)/g),
    ]);

    expect(references).not.toEqual([]);
    for (const [, type, name] of references) {
      const filePattern = new RegExp(`${type}[\\w-]*[\\\\/]${name}\\.`);
      expect(findFiles(MAIN_DIRECTORY, /\.(png|xml)$/)).toContainEqual(
        expect.stringMatching(filePattern)
      );
    }
  });

  test.each([
    { name: 'ic_launcher', widths: [48, 72, 96, 144, 192] },
    { name: 'ic_launcher_foreground', widths: [108, 162, 216, 324, 432] },
    { name: 'ic_launcher_monochrome', widths: [108, 162, 216, 324, 432] },
  ])('include $name in every density', ({ name, widths }) => {
    const actualWidths = ['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi'].map(density =>
      readImageWidth(`${MAIN_DIRECTORY}/res/mipmap-${density}/${name}.png`)
    );

    expect(actualWidths).toEqual(widths);
  });
});

describe('Gradle', () => {
  test.each([
    'newArchEnabled=true',
    'hermesEnabled=true',
    'edgeToEdgeEnabled=true',
    'nitroSqliteFlags=-DSQLITE_ENABLE_FTS5=1',
  ])('sets %s', property => {
    expect(readSourceCode('android/gradle.properties')).toContain(property);
  });

  test('uses the id app.keyfold', () => {
    expect(buildScript).toContain('applicationId "app.keyfold"');
  });

  test('uses the version of package.json', () => {
    expect(buildScript).toContain(`versionName "${version}"`);
  });

  test('signs a release only with the release key', () => {
    expect(buildScript.match(/\bsigningConfig\b.*/g)).toEqual([
      'signingConfig = signingConfigs.findByName("release")',
    ]);
  });

  test('reads the signing passwords from the environment', () => {
    expect(buildScript.match(/\w+Password .*/g)).toEqual([
      'storePassword System.getenv("KEYFOLD_UPLOAD_STORE_PASSWORD")',
      'keyPassword System.getenv("KEYFOLD_UPLOAD_KEY_PASSWORD")',
    ]);
  });
});

// A React Native upgrade replaces these files with its template, which lacks these lines.
describe('Kotlin sources', () => {
  test('start the component that index.js registers', () => {
    expect(readKotlinCode('MainActivity')).toContain(
      `getMainComponentName(): String = "${appName}"`
    );
  });

  test('set the fragment factory of react-native-screens before restoring the activity', () => {
    expect(readKotlinCode('MainActivity')).toMatch(
      /RNScreensFragmentFactory\(\).*super\.onCreate/s
    );
  });

  test('install the HTTP client factory before React Native loads', () => {
    expect(readKotlinCode('MainApplication')).toMatch(
      /\(HttpClientFactory\(\)\).*loadReactNative\(/s
    );
  });

  test.each([
    ['no disk cache', '.createClientBuilder()'],
    ['no cookies', '.cookieJar(EmptyCookieJar)'],
    ['no redirects', '.followRedirects(false)'],
    ['no resending', '.addInterceptor(OneShotBodyInterceptor)'],
  ])('configure the HTTP client with %s', (_description, call) => {
    expect(readKotlinCode('HttpClientFactory')).toContain(call);
  });
});
