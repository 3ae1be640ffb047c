export * from './kinds';
export * from './routes';
export * from './schemas';
