import { Platform } from 'react-native';

const DISMISSAL_DURATION_MS = 700;

/**
 * An iOS library can settle while its view controller is still closing. Until it has closed, no
 * other controller can appear, and a dialog below it that unmounts can stay on the screen.
 */
export async function waitForDismissal(): Promise<void> {
  if (Platform.OS === 'ios') {
    await new Promise<void>(resolve => setTimeout(resolve, DISMISSAL_DURATION_MS));
  }
}
