import type { FilePicker, LogoPicker } from '../../src/services/appServices';
import type { BrowserFiles } from './browserFiles';

const LOGO_SIZE = 512;

function chooseFile(accept: string): Promise<File | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

/** Crops the center square of an image, on white, and returns it as a JPEG in base64. */
export async function cropToLogo(imageUrl: string): Promise<string> {
  const image = Object.assign(new Image(), { src: imageUrl });
  await image.decode();
  const scale = LOGO_SIZE / Math.min(image.width, image.height);
  const [width, height] = [image.width * scale, image.height * scale];

  const canvas = document.createElement('canvas');
  canvas.width = canvas.height = LOGO_SIZE;
  const context = canvas.getContext('2d')!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, LOGO_SIZE, LOGO_SIZE);
  context.drawImage(image, (LOGO_SIZE - width) / 2, (LOGO_SIZE - height) / 2, width, height);
  return canvas.toDataURL('image/jpeg').split(',')[1]!;
}

export const logoPicker: LogoPicker = {
  async pickLogo() {
    const file = await chooseFile('image/*');
    return file && cropToLogo(URL.createObjectURL(file));
  },
};

export function createFilePicker(files: BrowserFiles): FilePicker {
  return {
    async pickFile() {
      const file = await chooseFile('');
      return (
        file && {
          fileName: file.name,
          byteCount: file.size,
          copyToCache: () => files.writeTemporaryBlob(file),
        }
      );
    },
  };
}
