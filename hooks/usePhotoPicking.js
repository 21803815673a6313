import { showToast } from '../components/Toast';
import { useServices } from '../contexts/ServicesContext';
import { getText } from '../locales';

/** Returns `pickFileUris(options)`, which resolves to an empty list when the picker is cancelled or fails. */
export function usePhotoPicking() {
  const { photoPicker } = useServices();
  return async function pickFileUris(options) {
    try {
      return (await photoPicker.pickPhotos(options)).map((photo) => photo.uri);
    } catch {
      showToast(getText('aiImage.pickFailed'));
      return [];
    }
  };
}
