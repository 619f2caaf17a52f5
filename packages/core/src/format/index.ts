export * from './conversion';
export * from './foldText';
export * from './Formatter';
export * from './typedNumber';
