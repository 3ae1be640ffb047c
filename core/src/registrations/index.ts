export * from './eligibility';
export * from './routes';
export * from './schemas';
