import { pino, type DestinationStream, type Logger } from 'pino';

/** The only fields whose text is logged. Numbers and booleans pass under any name; all else is dropped. */
const TEXT_FIELDS = new Set(['method', 'route', 'code', 'job', 'role', 'signal']);
const FRAME = /^\s+at .*:\d+:\d+\)?$/;
const DEEPEST_CAUSE = 3;

interface ErrorSummary {
  type: string;
  code?: string;
  constraint?: string;
  responseCode?: string;
  frames: string[];
  cause?: ErrorSummary;
}

const asCode = (value: unknown): string | undefined =>
  (typeof value === 'string' || typeof value === 'number') && /^\w{1,63}$/.test(`${value}`) ? `${value}` : undefined;

/** An error without its message: those of the database and the mail relay quote names and addresses. */
export function summariseError(error: unknown, depth = 0): ErrorSummary {
  const { stack, message, code, constraint, responseCode, cause } = Object(error) as Record<string, unknown>;
  const trace = typeof stack === 'string' ? stack.replace(String(message), '') : '';
  return {
    type: error instanceof Error ? error.constructor.name : 'Unknown',
    code: asCode(code),
    constraint: asCode(constraint),
    responseCode: asCode(responseCode),
    frames: trace
      .split('\n')
      .slice(1)
      .filter((line) => FRAME.test(line))
      .map((line) => line.trim()),
    cause: cause && depth < DEEPEST_CAUSE ? summariseError(cause, depth + 1) : undefined,
  };
}

const isLoggable = ([name, value]: [string, unknown]): boolean =>
  name === 'err' ||
  typeof value === 'number' ||
  typeof value === 'boolean' ||
  (typeof value === 'string' && TEXT_FIELDS.has(name));

/** Log an error as `{ err }`, and write the message as a literal. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: { err: (error) => summariseError(error) },
      formatters: {
        level: (label) => ({ level: label }),
        log: (fields) => Object.fromEntries(Object.entries(fields).filter(isLoggable)),
      },
      hooks: {
        // Pino and Fastify both fall back on the error's own message.
        logMethod([first, text], write) {
          if (typeof first === 'string') return write.call(this, first);
          const fields = (first instanceof Error ? { err: first } : Object(first)) as { err?: { message?: string } };
          const quotesError = fields.err?.message && text?.includes(fields.err.message);
          write.call(this, fields, !text || quotesError ? 'error' : text);
        },
      },
    },
    destination,
  );
}
