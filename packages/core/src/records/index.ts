export * from './address-list';
export * from './email-address';
export * from './kinds';
export * from './limits';
export * from './notify-addresses';
export * from './schemas';
export * from './text-fields';
