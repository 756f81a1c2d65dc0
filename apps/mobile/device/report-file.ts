import { File, Paths } from 'expo-file-system';
import type { ReportFile } from '@/data/diagnostics/reporter';

const file = (): File => new File(Paths.document, 'fault-reports.json');

export const reportFile: ReportFile = {
  read: () => (file().exists ? file().textSync() : null),
  write: (text) => file().write(text),
};
