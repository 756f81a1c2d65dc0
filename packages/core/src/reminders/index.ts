export * from './plan';
export * from './reminder-text';
