export * from './languages';
export * from './notices';
export * from './qualities';
export * from './rooms';
export * from './trades';
export * from './units';
