import { NativeModules } from 'react-native';

// Adapter tests run each library's own JavaScript and replace only its native module. The
// libraries look their module up when they load, so a test imports this file before its adapter.

function installMockModule(moduleName: string, methodNames: string[]) {
  NativeModules[moduleName] = {
    getConstants: () => ({}),
    addListener: () => {},
    removeListeners: () => {},
    ...Object.fromEntries(methodNames.map(methodName => [methodName, jest.fn()])),
  };
  afterEach(() => methodNames.forEach(name => NativeModules[moduleName][name].mockReset()));
  return NativeModules[moduleName];
}

export const nativeCropper = installMockModule('RNCImageCropPicker', ['openCropper', 'clean']);
export const nativeDocumentPicker = installMockModule('RNDocumentPicker', [
  'pick',
  'keepLocalCopy',
]);
export const nativeHaptics = installMockModule('RNHapticFeedback', ['trigger']);
export const nativeHtmlToPdf = installMockModule('HtmlToPdf', ['convert']);
export const nativeImagePicker = installMockModule('ImagePicker', ['launchImageLibrary']);
export const nativePrint = installMockModule('RNPrint', ['print']);
export const nativeShare = installMockModule('RNShare', ['open', 'isBase64File']);

export const nativeLocalize = installMockModule('RNLocalize', [
  'getCurrencies',
  'getLocales',
  'getTimeZone',
  'uses24HourClock',
]);

export const nativeNotifee = installMockModule('NotifeeApiModule', [
  'cancelAllNotificationsWithIds',
  'createChannel',
  'createTriggerNotification',
  'getNotificationSettings',
  'isChannelBlocked',
  'requestPermission',
]);
