import { readdirSync } from 'node:fs';
import { parse as parsePath } from 'node:path';
import { name as componentName } from '../../app.json';
import { darkColors, lightColors } from '../../src/theme/colors';
import { parseXml, readText, resolveProjectPath } from './projectFiles';

const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';
const RESOURCE_DIRECTORY = 'android/app/src/main/res';

const resourcePaths = readdirSync(resolveProjectPath(RESOURCE_DIRECTORY), { recursive: true });

function findElements(parent, tagName) {
  return [...parent.getElementsByTagName(tagName)];
}

function findPermission(manifestPath, permissionName) {
  return findElements(parseXml(manifestPath), 'uses-permission').find(
    element => element.getAttribute('android:name') === `android.permission.${permissionName}`,
  );
}

/** Returns names such as `@drawable/launch_icon`. */
function listDefinedResources() {
  return resourcePaths.flatMap(path => {
    const { dir, name } = parsePath(path);
    const [resourceType] = dir.split('-');
    if (resourceType !== 'values') {
      return `@${resourceType}/${name}`;
    }
    return findElements(parseXml(`${RESOURCE_DIRECTORY}/${path}`), '*').map(
      element => `@${element.tagName}/${element.getAttribute('name')}`,
    );
  });
}

function listReferencedResources() {
  const xmlPaths = resourcePaths
    .filter(path => path.endsWith('.xml'))
    .map(path => `${RESOURCE_DIRECTORY}/${path}`);
  return [MAIN_MANIFEST, ...xmlPaths]
    .flatMap(path => findElements(parseXml(path), '*'))
    .flatMap(element => [element.textContent, ...[...element.attributes].map(({ value }) => value)])
    .filter(value => value.startsWith('@'));
}

describe('manifest', () => {
  test('removes the INTERNET permission from a release', () => {
    expect(findPermission(RELEASE_MANIFEST, 'INTERNET').getAttribute('tools:node')).toBe('remove');
  });

  test('removes the exact alarm permission', () => {
    const permission = findPermission(MAIN_MANIFEST, 'SCHEDULE_EXACT_ALARM');

    expect(permission.getAttribute('tools:node')).toBe('remove');
  });

  test.each(['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'])('caps %s at API 29', name => {
    expect(findPermission(MAIN_MANIFEST, name).getAttribute('android:maxSdkVersion')).toBe('29');
  });

  test.each([
    ['android:allowBackup', 'true'],
    ['android:fullBackupContent', '@xml/backup_rules'],
    ['android:dataExtractionRules', '@xml/data_extraction_rules'],
  ])('sets %s to %s', (attributeName, expected) => {
    const [application] = findElements(parseXml(MAIN_MANIFEST), 'application');

    expect(application.getAttribute(attributeName)).toBe(expected);
  });
});

describe('resources', () => {
  test('resolve every reference', () => {
    const definedResources = listDefinedResources();
    const isFromAppCompat = name => name.includes('/abc_');

    const missingResources = listReferencedResources().filter(
      name => !definedResources.includes(name) && !isFromAppCompat(name),
    );

    expect(missingResources).toEqual([]);
  });

  test('include the icon that the reminder names', () => {
    expect(listDefinedResources()).toContain('@drawable/ic_notification');
  });

  test.each([
    ['full-backup-content', 'backup_rules.xml'],
    ['cloud-backup', 'data_extraction_rules.xml'],
    ['device-transfer', 'data_extraction_rules.xml'],
  ])('put the stored data in %s', (sectionName, fileName) => {
    const [section] = findElements(parseXml(`${RESOURCE_DIRECTORY}/xml/${fileName}`), sectionName);

    const includedPaths = findElements(section, 'include').map(
      element => `${element.getAttribute('domain')}/${element.getAttribute('path')}`,
    );

    expect(includedPaths).toEqual(['database/tillday.db', 'database/tillday.db-wal', 'file/.']);
  });

  test.each([
    ['values', 'accent', lightColors.accent],
    ['values-night', 'accent', darkColors.accent],
    ['values', 'launch_background', darkColors.background],
  ])('give %s/%s its theme color', (directory, colorName, expected) => {
    const colors = findElements(parseXml(`${RESOURCE_DIRECTORY}/${directory}/colors.xml`), 'color');

    const color = colors.find(element => element.getAttribute('name') === colorName);

    expect(color.textContent).toBe(expected);
  });
});

test('the activity starts the registered component', () => {
  const source = readText('android/app/src/main/java/com/tillday/app/MainActivity.kt');

  expect(source).toContain(`getMainComponentName(): String = "${componentName}"`);
});

test('the share provider exposes the whole cache directory', () => {
  const paths = parseXml(
    'node_modules/react-native-share/android/src/main/res/xml/share_download_paths.xml',
  );

  const [cachePath] = findElements(paths, 'cache-path');

  expect(cachePath.getAttribute('path')).toBe('/');
});
