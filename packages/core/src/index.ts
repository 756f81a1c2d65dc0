export * from './calendar';
export * from './language';
export * from './records';
