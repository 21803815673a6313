import { createImageChecker } from './ai-image/imageChecker';
import { createSafeBrowser } from './browser/safeBrowser';
import { createAuditTrail } from './clinical/auditTrail';
import { createClinicalMode } from './clinical/clinicalMode';
import { createProductLookup } from './food/productLookup';
import { createQuota } from './pro/quota';
import { createSubscription } from './pro/subscription';
import { createScanHistory } from './scans/scanHistory';
import { createScanner } from './scans/scanner';
import { createVerdictReports } from './scans/verdictReports';
import { createSettings } from './settings';
import { createDatabase } from './store/database';

// In dependency order: a factory receives the platform services and every service above it.
const SERVICE_FACTORIES = {
  database: createDatabase,
  settings: createSettings,
  auditTrail: createAuditTrail,
  subscription: createSubscription,
  quota: createQuota,
  clinicalMode: createClinicalMode,
  scanHistory: createScanHistory,
  productLookup: createProductLookup,
  verdictReports: createVerdictReports,
  scanner: createScanner,
  safeBrowser: createSafeBrowser,
  imageChecker: createImageChecker,
};

/** Adds the stateful services, which are the same code on every platform, to the I/O services. */
export function createAppServices(platformServices) {
  const services = { ...platformServices };
  for (const [name, createService] of Object.entries(SERVICE_FACTORIES)) {
    services[name] = createService(services);
  }
  return services;
}
