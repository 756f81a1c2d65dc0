import type { ReportFile } from '@/data/diagnostics/reporter';

const KEY = 'fault-reports';

export const reportFile: ReportFile = {
  read: () => localStorage.getItem(KEY),
  write: (text) => localStorage.setItem(KEY, text),
};
