export * from './frames';
export * from './routes';
export * from './schemas';
