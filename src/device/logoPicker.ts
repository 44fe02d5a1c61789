import ImageCropPicker from 'react-native-image-crop-picker';
import { launchImageLibrary } from 'react-native-image-picker';
import type { CropperLabels, LogoPicker } from '../services/appServices';
import { logError } from '../services/logError';
import { darkColors } from '../theme/colors';
import { fileStorage } from './fileStorage';
import { toPath } from './fileUri';
import { resolveNullOnCancellation } from './resolveNullOnCancellation';
import { waitForDismissal } from './waitForDismissal';

const LOGO_SIZE_PX = 512;
/** Bounds the cropper's memory use, because it decodes the whole photo. */
const MAX_PHOTO_SIZE_PX = 2048;

/** The cropper's own controls are dark in both themes. */
const CROPPER_APPEARANCE = {
  cropperActiveWidgetColor: darkColors.accent,
  cropperCancelColor: darkColors.text,
  cropperChooseColor: darkColors.accent,
  cropperStatusBarLight: false,
  cropperToolbarColor: darkColors.background,
  cropperToolbarWidgetColor: darkColors.text,
};

/** Resolves with the URI of a temporary copy of the photo, or with `null` on cancellation. */
async function pickPhoto(): Promise<string | null> {
  const { assets, errorCode, errorMessage } = await launchImageLibrary({
    mediaType: 'photo',
    assetRepresentationMode: 'compatible',
    maxWidth: MAX_PHOTO_SIZE_PX,
    maxHeight: MAX_PHOTO_SIZE_PX,
  });
  if (errorCode) {
    throw new Error(`launchImageLibrary failed with errorCode ${errorCode}: ${errorMessage}`);
  }
  return assets?.[0]?.uri ?? null;
}

async function cropPhoto(photoUri: string, labels: CropperLabels): Promise<string | null> {
  const image = await resolveNullOnCancellation(
    ImageCropPicker.openCropper({
      ...CROPPER_APPEARANCE,
      mediaType: 'photo',
      path: photoUri,
      width: LOGO_SIZE_PX,
      height: LOGO_SIZE_PX,
      cropperToolbarTitle: labels.title,
      cropperChooseText: labels.confirm,
      cropperCancelText: labels.cancel,
    }),
    'E_PICKER_CANCELLED',
  );
  if (image === null) {
    return null;
  }

  const imagePath = toPath(image.path);
  try {
    return await fileStorage.readBase64(imagePath);
  } finally {
    // On Android, `clean` deletes the intermediate file but not the result.
    await fileStorage.deletePath(imagePath);
    await ImageCropPicker.clean().catch(logError);
  }
}

export const logoPicker: LogoPicker = {
  async pickLogo(labels) {
    const photoUri = await pickPhoto();
    if (photoUri === null) {
      return null;
    }
    try {
      await waitForDismissal();
      return await cropPhoto(photoUri, labels);
    } finally {
      await fileStorage.deletePath(toPath(photoUri));
    }
  },
};
