export * from './best-mix';
export * from './check-gas';
export { levelOf, type Finding, type Verdict, type Warning } from './findings';
export * from './inputs';
export * from './rock-bottom';
