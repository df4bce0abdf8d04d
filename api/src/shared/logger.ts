import pino, { type DestinationStream, type Logger } from "pino";

export type { Logger };

interface SerializedError {
  type: string;
  code?: unknown;
  message?: string;
  stack?: string;
  cause?: SerializedError;
}

// The messages of other classes can quote their input: SQL parameters, JSON text or a language model's response.
const ERROR_CLASSES_WITH_LOGGED_MESSAGE: unknown[] = [Error, TypeError, RangeError];
const EMAIL_ADDRESS_PATTERN = /[^\s/@]+@[^\s/]+/g;

function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error };
  const { constructor, message, stack = "", cause } = error;
  const stackFrames = stack
    .replace(message, "")
    .split("\n")
    .filter(line => line.startsWith("    at "));
  return {
    type: constructor.name,
    code: "code" in error ? error.code : undefined,
    message: ERROR_CLASSES_WITH_LOGGED_MESSAGE.includes(constructor)
      ? message.replace(EMAIL_ADDRESS_PATTERN, "[redacted]")
      : undefined,
    stack: stackFrames.join("\n"),
    cause: cause === undefined ? undefined : serializeError(cause),
  };
}

// Buffered, to save a system call per request. Pino flushes the buffer on exit.
function createStdoutDestination(): DestinationStream {
  return pino.destination({ sync: false, minLength: 8192, periodicFlush: 100 });
}

/** Errors are logged under the `err` key, whose serializer removes personal data. */
export function createLogger(level: string, destination: DestinationStream = createStdoutDestination()): Logger {
  return pino(
    {
      level,
      serializers: { err: serializeError },
      hooks: {
        // Without a message argument, pino would copy the unredacted `err.message` to `msg`.
        logMethod(parameters, writeLog) {
          const hasMessage = parameters.some(parameter => typeof parameter === "string");
          writeLog.apply(this, hasMessage ? parameters : [parameters[0], ""]);
        },
      },
    },
    destination,
  );
}
