export * from './mercator';
export * from './routes';
export * from './viewport';
