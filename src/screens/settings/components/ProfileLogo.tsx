import { IconCircle } from '../../../components/ui/IconCircle';
import { LogoImage } from '../../../components/ui/LogoImage';

/** The owner's logo, or a shop icon when there is none. */
export function ProfileLogo({ logoBase64, size }: { logoBase64?: string | null; size: number }) {
  return logoBase64 ? (
    <LogoImage logoBase64={logoBase64} size={size} />
  ) : (
    <IconCircle icon="storefront-outline" color="accent" size={size} />
  );
}
