import { createAppServices } from '../../../services/createAppServices';
import { createTestServices } from '../../support/testServices';

export const DAY_MS = 24 * 60 * 60 * 1000;

/** Services with clinical mode and the lock on, and so with two audit entries. */
export async function createClinicalServices() {
  const services = createTestServices();
  await services.clinicalMode.turnOn();
  return services;
}

/** Builds new stateful services on the same storage. */
export async function restartServices(services) {
  const restartedServices = createAppServices(services);
  await restartedServices.settings.loadSettings();
  return restartedServices;
}

/** Oldest first. */
export async function readEntries({ auditTrail }) {
  return (await auditTrail.listEntries()).entries.reverse();
}

export function executeSql({ database }, sql) {
  return database.runQuery((connection) => connection.execAsync(sql));
}

export function failAuditWrites(services) {
  return executeSql(
    services,
    `CREATE TRIGGER simulateFullDisk BEFORE INSERT ON auditEntries
     BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`,
  );
}
