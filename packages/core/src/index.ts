export * from './api';
export * from './calendar';
export * from './language';
export * from './mail';
export * from './records';
export * from './reminders';
export * from './sync';
export * from './faults';
