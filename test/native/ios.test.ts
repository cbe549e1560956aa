import { basename } from 'node:path';

import { parse } from 'plist';

import { name as appName } from '../../app.json';
import appIconSet from '../../ios/Keyfold/Images.xcassets/AppIcon.appiconset/Contents.json';
import launchColorSet from '../../ios/Keyfold/Images.xcassets/LaunchBackground.colorset/Contents.json';
import { version } from '../../package.json';
import { findFiles } from '../../scripts/projectPaths';
import { darkColors, lightColors } from '../../src/theme/colors';
import { fonts } from '../../src/theme/typography';
import { readImageWidth, readProjectBytes, readProjectText, readSourceCode } from './projectFiles';

const APP_ICON_DIRECTORY = 'ios/Keyfold/Images.xcassets/AppIcon.appiconset';

const infoPlist = parse(readProjectText('ios/Keyfold/Info.plist')) as Record<string, unknown>;
const xcodeProject = readProjectText('ios/Keyfold.xcodeproj/project.pbxproj');
const appDelegate = readSourceCode('ios/Keyfold/AppDelegate.swift');
const sceneDelegate = readSourceCode('ios/Keyfold/SceneDelegate.swift');
const podfile = readSourceCode('ios/Podfile');

const fontFileNames = Object.values(fonts)
  .map(({ fontFamily }) => `${fontFamily}.ttf`)
  .sort();

const usageDescriptionKeys = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

/** Returns the distinct values of the first capture group of `pattern`. */
function findValues(text: string, pattern: RegExp) {
  return [...new Set(Array.from(text.matchAll(pattern), match => match[1]))];
}

describe('Info.plist', () => {
  test('allows HTTP only to local and Tailscale addresses', () => {
    const domainException = {
      NSExceptionAllowsInsecureHTTPLoads: true,
      NSIncludesSubdomains: true,
    };

    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
      NSExceptionDomains: {
        '100.64.0.0/10': { NSExceptionAllowsInsecureHTTPLoads: true },
        'home.arpa': domainException,
        internal: domainException,
        lan: domainException,
        'ts.net': domainException,
      },
    });
  });

  test('explains exactly the permissions that the app links', () => {
    const keys = Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'));

    expect(keys).toEqual(usageDescriptionKeys);
  });

  test('declares both languages', () => {
    expect(infoPlist.CFBundleLocalizations).toEqual(['en', 'zh-Hans']);
  });

  test.each(['en', 'zh-Hans'])('has every permission text in %s', language => {
    const strings = readSourceCode(`ios/Keyfold/${language}.lproj/InfoPlist.strings`);

    expect(findValues(strings, /^"(\w+)" = "[^"]+";$/gm)).toEqual(usageDescriptionKeys);
  });

  test.each([
    ['UIFileSharingEnabled', 'expose the chats in the Files app'],
    ['RNNitroSQLite_DatabaseLocation', 'move the database out of the data directory'],
  ])('omits %s, which would %s', key => {
    expect(infoPlist).not.toHaveProperty(key);
  });
});

describe('fonts of the theme', () => {
  test('are the files in assets/fonts', () => {
    expect(findFiles('assets/fonts', /\.ttf$/).map(path => basename(path))).toEqual(fontFileNames);
  });

  test('are registered in Info.plist', () => {
    expect(infoPlist.UIAppFonts).toEqual(fontFileNames);
  });
});

describe('Xcode project', () => {
  test.each([
    ['PRODUCT_BUNDLE_IDENTIFIER', 'app.keyfold'],
    ['MARKETING_VERSION', version],
    ['IPHONEOS_DEPLOYMENT_TARGET', '15.5'],
    ['DEVELOPMENT_TEAM', '$(KEYFOLD_APPLE_TEAM_ID)'],
  ])('sets %s to %s in every configuration', (name, expectedValue) => {
    expect(findValues(xcodeProject, new RegExp(`${name} = "?(.*?)"?;`, 'g'))).toEqual([
      expectedValue,
    ]);
  });

  test('copies the fonts, the permission texts and the privacy manifest into the app', () => {
    expect(findValues(xcodeProject, /\/\* (\S+) in Resources \*\/,/g)).toEqual(
      expect.arrayContaining([...fontFileNames, 'InfoPlist.strings', 'PrivacyInfo.xcprivacy'])
    );
  });
});

describe('Podfile', () => {
  test('targets the iOS version that react-native-zip-archive requires', () => {
    expect(podfile).toContain("deployment_target = '15.5'\nplatform :ios, deployment_target");
  });

  test('gives every pod that deployment target, as Xcode 27 rejects older ones', () => {
    expect(podfile).toContain("['IPHONEOS_DEPLOYMENT_TARGET'] = deployment_target");
  });

  test('links the handler of the camera permission', () => {
    expect(podfile).toContain("setup_permissions(['Camera'])");
  });

  test('compiles SQLite with FTS5', () => {
    expect(podfile).toMatch(/'RNNitroSQLite'.*'SQLITE_ENABLE_FTS5=1'/s);
  });
});

test('AppDelegate installs an ephemeral URL session at launch', () => {
  expect(appDelegate).toMatch(
    /didFinishLaunching.*RCTSetCustomNSURLSessionConfigurationProvider.*\.ephemeral/s
  );
});

describe('SceneDelegate', () => {
  test('is declared in Info.plist, as iOS 27 requires', () => {
    expect(infoPlist.UIApplicationSceneManifest).toMatchObject({
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
        ],
      },
    });
  });

  test('is compiled into the app', () => {
    expect(xcodeProject).toContain('/* SceneDelegate.swift in Sources */,');
  });

  test('starts the component that index.js registers', () => {
    expect(sceneDelegate).toContain(`withModuleName: "${appName}"`);
  });
});

describe('asset catalog', () => {
  test('has each app icon in its declared size', () => {
    for (const { filename, size, scale } of appIconSet.images) {
      expect(readImageWidth(`${APP_ICON_DIRECTORY}/${filename}`)).toBe(
        parseFloat(size) * parseFloat(scale)
      );
    }
  });

  test('has a store icon without an alpha channel, as App Store Connect requires', () => {
    const colorTypeOffset = 25;
    const rgbColorType = 2;

    expect(readProjectBytes(`${APP_ICON_DIRECTORY}/icon-1024.png`)[colorTypeOffset]).toBe(
      rgbColorType
    );
  });

  test('gives the launch screen the background of each theme', () => {
    const hexColors = launchColorSet.colors.map(({ color: { components } }) =>
      `#${components.red}${components.green}${components.blue}`.replaceAll('0x', '')
    );

    expect(hexColors).toEqual([lightColors.background, darkColors.background]);
  });
});

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(parse(readProjectText('ios/Keyfold/PrivacyInfo.xcprivacy'))).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});
