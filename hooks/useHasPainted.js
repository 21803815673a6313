import { startTransition, useEffect, useState } from 'react';

/** False until the component's first frame is on screen, so that it can leave costly content out of that frame. */
export function useHasPainted() {
  const [hasPainted, setHasPainted] = useState(false);

  useEffect(() => {
    // The first callback runs before the frame is painted, the second one after it.
    let frameId = requestAnimationFrame(() => {
      frameId = requestAnimationFrame(() => startTransition(() => setHasPainted(true)));
    });
    return () => cancelAnimationFrame(frameId);
  }, []);

  return hasPainted;
}
