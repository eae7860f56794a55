import { z } from 'zod';
import { requiredNameSchema } from '../records/fields';
import { languageSchema, userSchema } from './user';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'required')
  .max(MAX_EMAIL_LENGTH, 'email_invalid')
  .pipe(z.email('email_invalid'));
const passwordSchema = z.string().max(MAX_PASSWORD_LENGTH, 'password_too_long');
const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH, 'password_too_short');
const tokenSchema = z.string().min(1).max(200);

export const signUpSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  displayName: requiredNameSchema,
  language: languageSchema,
});
export const signInSchema = z.object({ email: emailSchema, password: passwordSchema.min(1, 'required') });
export const refreshSchema = z.object({ refreshToken: tokenSchema });
export const resetRequestSchema = z.object({ email: emailSchema });
export const resetConfirmationSchema = z.object({ token: tokenSchema, password: newPasswordSchema });

export const tokenPairSchema = z.object({ accessToken: tokenSchema, refreshToken: tokenSchema });
export const authResponseSchema = tokenPairSchema.extend({ user: userSchema });

export type SignUpRequest = z.infer<typeof signUpSchema>;
export type SignInRequest = z.infer<typeof signInSchema>;
export type ResetConfirmation = z.infer<typeof resetConfirmationSchema>;
export type TokenPair = z.infer<typeof tokenPairSchema>;
export type AuthResponse = z.infer<typeof authResponseSchema>;
