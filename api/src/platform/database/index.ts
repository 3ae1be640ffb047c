export * from './json-rows';
export * from './paging';
export * from './prepared';
export * from './results';
export type * from './types';
