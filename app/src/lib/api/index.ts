export { queryClient } from './cache';
export * from './client';
export * from './error';
export * from './queries';
export * from './use-action';
export * from './write-queue';
