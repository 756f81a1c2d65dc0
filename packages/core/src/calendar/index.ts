export * from './dates';
export * from './eras';
export * from './format';
export * from './memorial-days';
export * from './standard-services';
