import { z } from 'zod';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email());
export const newPasswordSchema = z.string().min(8).max(200);

export const USER_ROLES = ['individual', 'professional'] as const;
const userRoleSchema = z.enum(USER_ROLES);
export type UserRole = z.infer<typeof userRoleSchema>;

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string().trim().min(1).max(80),
  role: userRoleSchema,
  company: z.string().trim().max(120).optional(),
  createdAt: z.string(),
});
export type User = z.infer<typeof userSchema>;

export const signInRequestSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(200),
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const signUpRequestSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  displayName: userSchema.shape.displayName,
  role: userRoleSchema.default('individual'),
});
export type SignUpRequest = z.infer<typeof signUpRequestSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;
