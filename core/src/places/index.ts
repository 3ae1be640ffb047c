export * from './read-position';
export * from './routes';
