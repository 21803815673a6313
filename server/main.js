import closeWithGrace from 'close-with-grace';

import { startServer } from './lifecycle.js';
import { createLogger } from './logger.js';
import { parseSettings } from './settings.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;

async function main() {
  const settings = parseSettings(process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  const server = await startServer({ settings, logger });

  const logUncaughtError = (error) => logger.fatal({ error }, 'Uncaught error');
  closeWithGrace(
    { delay: SHUTDOWN_TIMEOUT_MS, logger, onSecondError: logUncaughtError },
    ({ signal, err }) => {
      if (err) logUncaughtError(err);
      logger.info({ signal }, 'Server is shutting down');
      return server.close();
    },
  );
}

main().catch((error) => {
  console.error(`The server did not start. ${error.message}`);
  process.exitCode = 1;
});
