import Share from 'react-native-share';
import type { ShareService } from '../services/appServices';
import { toFileUri } from './fileUri';
import { waitForDismissal } from './waitForDismissal';

export const shareService: ShareService = {
  async shareFile({ path, mimeType, title }) {
    const { success } = await Share.open({
      // Android shares a bare path as text.
      url: toFileUri(path),
      type: mimeType,
      title,
      subject: title,
      failOnCancel: false,
    }).finally(waitForDismissal);
    return success ? 'shared' : 'dismissed';
  },
};
