export { common } from './common';
export { fields } from './fields';
