import { useEffect, useRef, useState } from 'react';

import { usePro } from '../contexts/ProContext';
import { useServices } from '../contexts/ServicesContext';
import { usePhotoAccess } from './usePhotoAccess';
import { usePhotoPicking } from './usePhotoPicking';

/**
 * Runs one sweep at a time and cancels it on unmount. `status` is 'idle', 'running', 'completed',
 * 'cancelled', 'limitReached' or 'failed'; `progress` is null until the photos are counted.
 */
export function useLibrarySweep() {
  const { imageChecker } = useServices();
  const { runWithPaywall } = usePro();
  const { access, ensureAccess } = usePhotoAccess();
  const pickFileUris = usePhotoPicking();
  const [status, setStatus] = useState('idle');
  const [progress, setProgress] = useState(null);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runSweep(sweep) {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setStatus('running');
    setProgress(null);
    try {
      const finalStatus = await runWithPaywall(async () => {
        await sweep({ signal, onProgress: setProgress }).catch((error) => {
          // A cancelled sweep must not open the Paywall for the photo that was in progress.
          if (!signal.aborted) throw error;
        });
        return signal.aborted ? 'cancelled' : 'completed';
      });
      setStatus(finalStatus ?? 'limitReached');
    } catch {
      setStatus('failed');
    } finally {
      controllerRef.current = null;
    }
  }

  async function sweepLibrary() {
    if (await ensureAccess()) await runSweep(imageChecker.sweepLibrary);
  }

  async function sweepPickedPhotos() {
    const fileUris = await pickFileUris({ allowsMultipleSelection: true });
    if (fileUris.length > 0) await runSweep((options) => imageChecker.sweepFiles(fileUris, options));
  }

  return {
    access,
    status,
    progress,
    sweepLibrary: () => sweepLibrary().catch(() => setStatus('failed')),
    sweepPickedPhotos,
    cancelSweep: () => controllerRef.current?.abort(),
    resetStatus: () => setStatus('idle'),
  };
}
