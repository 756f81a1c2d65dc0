/** Failures are reported by code, never by message: messages quote names. */
export const FAULT_CODES = [
  'fatal-error',
  'uncaught-error',
  'unhandled-rejection',
  'render-error',
  'storage-read-failed',
  'storage-write-failed',
  'second-copy-failed',
  'record-unreadable',
  'store-recovered',
  'schedule-failed',
  'sync-failed',
  'upload-failed',
  'photo-failed',
  'camera-failed',
  'action-failed',
] as const;

export type FaultCode = (typeof FAULT_CODES)[number];
export type FaultReporter = (code: FaultCode, error?: unknown) => void;
