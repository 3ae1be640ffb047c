export * from './filters';
export * from './routes';
export * from './schemas';
