import { Image } from 'react-native';
import { toLogoDataUri } from '../../services/files/logoFiles';

const CORNER_RATIO = 0.24;

export function LogoImage({ logoBase64, size }: { logoBase64: string; size: number }) {
  return (
    <Image
      aria-hidden
      source={{ uri: toLogoDataUri(logoBase64) }}
      style={{ width: size, height: size, borderRadius: size * CORNER_RATIO }}
    />
  );
}
