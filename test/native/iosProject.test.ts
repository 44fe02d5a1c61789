import { XcodeProject } from '@bacons/xcode';
import { parse as parseOpenStepPlist } from '@bacons/xcode/json';
import { existsSync, readdirSync } from 'node:fs';
import { basename } from 'node:path';
import plist from 'plist';
import sharp from 'sharp';
import { name as componentName } from '../../app.json';
import { version } from '../../package.json';
import { LANGUAGES } from '../../src/domain/settings';
import { readText, resolveProjectPath } from './projectFiles';

const ASSET_DIRECTORY = 'ios/Tillday/Images.xcassets';

const project = XcodeProject.open(resolveProjectPath('ios/Tillday.xcodeproj/project.pbxproj'));
const infoPlist = plist.parse(readText('ios/Tillday/Info.plist'));

/** A localized file is a group with one child for each language. */
function resolveFileReference(reference) {
  return reference.isa === 'PBXVariantGroup'
    ? reference.props.children.map(child => resolveProjectPath(`ios/${child.props.path}`))
    : reference.getRealPath();
}

function listBuildPhaseFiles(phaseType) {
  const [target] = project.rootObject.props.targets;
  const phase = target.props.buildPhases.find(({ isa }) => isa === phaseType);
  return phase.props.files.flatMap(buildFile => resolveFileReference(buildFile.props.fileRef));
}

describe('Xcode project', () => {
  test('compiles both delegates', () => {
    const fileNames = listBuildPhaseFiles('PBXSourcesBuildPhase').map(path => basename(path));

    expect(fileNames).toEqual(['AppDelegate.swift', 'SceneDelegate.swift']);
  });

  test('bundles the resources', () => {
    const fileNames = listBuildPhaseFiles('PBXResourcesBuildPhase').map(path => basename(path));

    expect(fileNames.sort()).toEqual([
      'Images.xcassets',
      'InfoPlist.strings',
      'InfoPlist.strings',
      'OFL.txt',
      'PrivacyInfo.xcprivacy',
      'Roboto-Bold.ttf',
      'Roboto-Medium.ttf',
      'Roboto-Regular.ttf',
    ]);
  });

  test.each(['PBXSourcesBuildPhase', 'PBXResourcesBuildPhase'])(
    'refers to no missing file in %s',
    phaseType => {
      expect(listBuildPhaseFiles(phaseType).filter(path => !existsSync(path))).toEqual([]);
    },
  );

  test('applies Version.xcconfig to both configurations', () => {
    const { buildConfigurations } = project.rootObject.props.buildConfigurationList.props;

    const paths = buildConfigurations.map(
      ({ props }) => props.baseConfigurationReference.props.path,
    );

    expect(paths).toEqual(['Version.xcconfig', 'Version.xcconfig']);
  });

  test('has the version of package.json', () => {
    expect(readText('ios/Version.xcconfig')).toContain(`MARKETING_VERSION = ${version}\n`);
  });

  test('starts the registered component', () => {
    const source = readText('ios/Tillday/SceneDelegate.swift');

    expect(source).toContain(`withModuleName: "${componentName}"`);
  });
});

describe('Info.plist', () => {
  test('adopts the scene lifecycle', () => {
    const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;

    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
    ]);
  });

  test('registers every font', () => {
    const fontFileNames = readdirSync(resolveProjectPath('src/assets/fonts')).filter(fileName =>
      fileName.endsWith('.ttf'),
    );

    expect(infoPlist.UIAppFonts).toEqual(['Ionicons.ttf', ...fontFileNames]);
  });

  test('declares every language', () => {
    expect(infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
  });

  test.each(LANGUAGES)('has every usage description in %s', language => {
    const usageKeys = Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'));

    // A strings file is a dictionary in the project file's format, without the outer braces.
    const strings = parseOpenStepPlist(
      `{${readText(`ios/Tillday/${language}.lproj/InfoPlist.strings`)}}`,
    );

    expect(Object.keys(strings)).toEqual(usageKeys);
  });

  test('names a black launch screen color', () => {
    const colorSetPath = `${ASSET_DIRECTORY}/${infoPlist.UILaunchScreen.UIColorName}.colorset`;

    const { colors } = JSON.parse(readText(`${colorSetPath}/Contents.json`));

    expect(colors).toMatchObject([
      { color: { components: { red: '0.000', green: '0.000', blue: '0.000' } } },
    ]);
  });
});

describe('asset catalog', () => {
  test.each(['AppIcon.appiconset', 'LaunchIcon.imageset'])(
    'lists the files of %s',
    directoryName => {
      const { images } = JSON.parse(readText(`${ASSET_DIRECTORY}/${directoryName}/Contents.json`));

      const fileNames = readdirSync(resolveProjectPath(`${ASSET_DIRECTORY}/${directoryName}`));

      expect(fileNames).toEqual(expect.arrayContaining(images.map(image => image.filename)));
    },
  );

  test('has an opaque 1024 px app icon', async () => {
    const iconPath = resolveProjectPath(`${ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`);

    const metadata = await sharp(iconPath).metadata();

    expect(metadata).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
  });
});

describe('privacy manifest', () => {
  const privacyManifest = plist.parse(readText('ios/Tillday/PrivacyInfo.xcprivacy'));

  test('declares the disk space API that react-native-fs links', () => {
    expect(privacyManifest.NSPrivacyAccessedAPITypes).toContainEqual(
      expect.objectContaining({
        NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
      }),
    );
  });

  test('declares no collected data', () => {
    expect(privacyManifest.NSPrivacyCollectedDataTypes).toEqual([]);
  });
});
