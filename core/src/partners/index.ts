export * from './ranking';
export * from './routes';
export * from './schemas';
