export * from './agencies';
export * from './due-dates';
export * from './kinds';
export * from './ranks';
export * from './routes';
export * from './schemas';
