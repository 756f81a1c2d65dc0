import { startDiagnostics } from './diagnostics';

startDiagnostics();
