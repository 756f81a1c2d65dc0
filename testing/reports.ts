import { randomUUID } from 'node:crypto';
import type { FaultReport } from '@memorial/core';

export const aReport = (fields: Partial<FaultReport> = {}): FaultReport => ({
  id: randomUUID(),
  installId: randomUUID(),
  at: new Date().toISOString(),
  code: 'fatal-error',
  errorClass: 'TypeError',
  refusal: null,
  frames: ['main:1:4711', 'main:1:815'],
  screen: 'Home',
  appVersion: '1.0.0',
  os: 'android',
  osVersion: '14',
  trail: ['launch', 'Home'],
  ...fields,
});
