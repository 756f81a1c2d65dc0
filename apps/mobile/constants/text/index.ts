export { backup } from './backup';
export { common } from './common';
export { fields } from './fields';
export { reminders } from './reminders';
export { reports } from './reports';
export { settings } from './settings';
export { yourData } from './your-data';
