export * from './pump';
export * from './topic';
