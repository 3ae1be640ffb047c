export * from './routes';
export * from './schedule';
export * from './schemas';
export * from './standing';
