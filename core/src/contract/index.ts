export * from './decimal';
export * from './fields';
export * from './health';
export * from './issues';
export * from './refusal';
export * from './route';
