export * from './links';
export * from './member-form';
