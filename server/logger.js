import { pino } from 'pino';

const ERROR_CODE = /^\w{1,64}$/;
const STACK_FRAME = /^ {4}at /;

/**
 * Keeps the class, code and stack frames of `error`. Its message and other members can quote a host,
 * barcode, receipt, URL or SQL parameter, so they are dropped.
 */
function serializeError(error) {
  const code = error.code ?? error.original?.code ?? error.cause?.code;
  const stackLines = String(error.stack).replace(error.message, '').split('\n');
  return {
    type: error.name,
    code: typeof code === 'string' && ERROR_CODE.test(code) ? code : undefined,
    frames: stackLines.filter((line) => STACK_FRAME.test(line)).map((line) => line.trim()),
  };
}

/** Writes JSON lines to `destination`, by default standard output. Log an error as `{ error }`. */
export function createLogger(level, destination) {
  return pino({ level, base: null, serializers: { error: serializeError } }, destination);
}
