export { common } from './common';
export { fields } from './fields';
export { reminders } from './reminders';
export { settings } from './settings';
