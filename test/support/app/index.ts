export * from './actions';
export * from './launch';
export * from './TestPhone';
