export * from './conversion';
export * from './foldText';
export * from './Formatter';
export * from './richText';
export * from './typedNumber';
