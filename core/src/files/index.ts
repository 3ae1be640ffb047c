export * from './formats';
export * from './routes';
