// Loaded with import(), so that start-up does not wait for the zip library.
export { readBackup } from './read-backup';
export { previewRestore, restoreBackup } from './restore';
export { writeBackup } from './write-backup';
