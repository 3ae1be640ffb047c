export * from './paging';
export * from './results';
export type * from './types';
