export { addAccountRoutes } from './accountRoutes';
export type { Authenticator } from './Authenticator';
export { addAuthRoutes } from './authRoutes';
export { enforceRateLimits } from './enforceRateLimits';
export { passwordAuthenticator } from './passwordAuthenticator';
export { RATE_LIMITS, RATE_WINDOW_MINUTES } from './rateLimits';
export { requireToken } from './requireToken';
export { accountTasks } from './tasks';
export { createUser, findUserByEmail } from './users';
