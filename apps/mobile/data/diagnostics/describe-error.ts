import { faultReportSchema, REPORT_LIMITS, type FaultCode, type FaultReport } from '@memorial/core';
import { failureCode, type ApiFailure } from '../api/client';

type Description = Pick<FaultReport, 'errorClass' | 'refusal' | 'frames'>;

const FRAME = /^\s*at |@/;
const PLACE_IN_BUNDLE = /(?:main\.jsbundle|index\.android\.bundle|-([0-9a-f]{32})\.js):(\d{1,7}):(\d{1,9})\)?$/;
const DEEPEST_STACK = 200;

/** Positions in our own bundles and nothing else: function names can be computed from data, and URLs can hold it. */
function framesOf(stack: string, name: string, message: string): string[] {
  // V8 and Hermes put the message first. It can span lines, and those can look like frames.
  const quoted = message ? stack.indexOf(`: ${message}`) : -1;
  const hasHeader = quoted >= 0 && (stack.startsWith(name) || !stack.slice(0, quoted).includes('\n'));
  const lines = stack
    .slice(hasHeader ? quoted + message.length + 2 : 0)
    .split('\n')
    .slice(-DEEPEST_STACK);
  return lines
    .flatMap((line) => {
      const place = FRAME.test(line) && PLACE_IN_BUNDLE.exec(line);
      return place ? `${place[1] ?? 'main'}:${place[2]}:${place[3]}` : [];
    })
    .slice(0, REPORT_LIMITS.frames);
}

/** What a report may say of whatever was thrown. */
export function describeError(error: unknown): Description {
  if (error === undefined) return { errorClass: null, refusal: null, frames: [] };
  const { name, message, stack } = Object(error) as Record<string, unknown>;
  const text = (value: unknown): string => (typeof value === 'string' ? value : '');
  return {
    errorClass: faultReportSchema.shape.errorClass.safeParse(name).data ?? 'Other',
    refusal: faultReportSchema.shape.refusal.safeParse(failureCode(error)).data ?? null,
    frames: framesOf(text(stack), text(name), text(message)),
  };
}

const PART_OF_LIFE: ApiFailure['code'][] = ['offline', 'unauthorized', 'too_many_requests'];

/** Being offline is no fault, nor is a refusal that answers something the user asked for. */
export function isFault(code: FaultCode, error: unknown): boolean {
  const failure = failureCode(error);
  if (!failure) return true;
  return code === 'action-failed' ? failure === 'internal' : !PART_OF_LIFE.includes(failure);
}
