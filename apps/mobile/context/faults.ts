import type { FaultReporter } from '@memorial/core';

const listeners = new Set<FaultReporter>();

export const reportFault: FaultReporter = (code, error) => listeners.forEach((listener) => listener(code, error));

export function onFault(listener: FaultReporter): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
