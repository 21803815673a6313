import express, { Router } from 'express';

import { createAppleSigner } from '../store/appleSigner.mjs';
import { startAppStoreServer } from '../store/appStoreServer.mjs';
import { createControlRouter } from '../store/controlRouter.mjs';
import { SampleStore } from '../store/sampleStore.mjs';
import { createStoreKitRouter } from '../store/storeKitRouter.mjs';

/** A sample App Store whose receipts the production /v1/entitlement route verifies in full. */
export async function startSampleStore() {
  const store = new SampleStore();
  const signer = await createAppleSigner();
  const { environment, appStore, close } = await startAppStoreServer({
    signer,
    findSubscription: (originalTransactionId) => store.findSubscription(originalTransactionId),
  });
  const router = Router().use(
    '/store',
    express.json(),
    express.urlencoded(),
    createControlRouter(store),
    createStoreKitRouter({ store, signer }),
  );
  return { environment, dependencies: { appStore }, router, close };
}
