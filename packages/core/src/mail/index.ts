export * from './message';
export * from './timing';
