export * from './accounts';
export * from './diagnostics';
export * from './company';
export * from './errors';
export * from './mail';
export * from './media';
export * from './member-fields';
export * from './sync';
