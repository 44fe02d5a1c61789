import { nativeHaptics } from '../../test/native/modules/mockModules';
import { haptics } from './haptics';

test('triggers a light impact that respects the system setting', () => {
  haptics.triggerLightImpact();

  expect(nativeHaptics.trigger).toHaveBeenCalledWith(
    'impactLight',
    expect.objectContaining({ ignoreAndroidSystemSettings: false }),
  );
});
