export * from './stamps';
