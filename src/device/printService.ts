import RNPrint from 'react-native-print';
import type { PrintService } from '../services/appServices';
import { waitForDismissal } from './waitForDismissal';

export const printService: PrintService = {
  async printPdf(path) {
    // Android's "Save as PDF" proposes the job name as the file name, and appends the extension.
    const jobName = path.slice(path.lastIndexOf('/') + 1).replace(/\.pdf$/, '');
    // Both platforms read `filePath` literally, so it has no scheme and no percent-encoding.
    await RNPrint.print({ filePath: path, jobName }).finally(waitForDismissal);
  },
};
