import { z } from 'zod';
import { idSchema } from '../records';
import { languageSchema } from '../vocabulary';

export const RESET_CODE_DIGITS = 8;
export const RESET_CODE_MINUTES = 15;

/** Pasted text can hold a NUL, which PostgreSQL cannot store. */
const typedTextSchema = z
  .string()
  .overwrite(text => text.replaceAll('\0', ''))
  .trim();

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email());
const newPasswordSchema = z.string().min(8).max(200);

export const USER_ROLES = ['individual', 'professional'] as const;
const userRoleSchema = z.enum(USER_ROLES);
export type UserRole = z.infer<typeof userRoleSchema>;

export const profileSchema = z.object({
  displayName: typedTextSchema.min(1).max(80),
  role: userRoleSchema,
  company: typedTextSchema.max(120),
});
export type Profile = z.infer<typeof profileSchema>;

/** An absent field stays as it is. An empty or null company removes it. */
export const profileChangesSchema = profileSchema
  .extend({ company: profileSchema.shape.company.nullable() })
  .partial();
export type ProfileChanges = z.infer<typeof profileChangesSchema>;

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  ...profileSchema.partial({ company: true }).shape,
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
  company: userSchema.shape.company,
});
export type SignUpRequest = z.infer<typeof signUpRequestSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const resetRequestSchema = z.object({
  email: emailSchema,
  language: languageSchema.default('en'),
});
export type ResetRequest = z.infer<typeof resetRequestSchema>;

export const resetConfirmationSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .overwrite(code => code.replace(/[\s-]/g, ''))
    .min(1)
    .max(100),
  password: newPasswordSchema,
});
export type ResetConfirmation = z.infer<typeof resetConfirmationSchema>;

export const supportRequestSchema = z.object({
  /** The phone names the ticket, so that a Retry makes no second one. */
  id: idSchema.optional(),
  subject: typedTextSchema.min(1).max(200),
  message: typedTextSchema.min(1).max(10_000),
});
export type SupportRequest = z.infer<typeof supportRequestSchema>;

export const supportReplySchema = z.object({ id: idSchema });
