import { imageFiles } from './imageFiles';
import { photoLibrary } from './photoLibrary';

export function createAiImagePhoneServices() {
  return { imageFiles, photoLibrary };
}
