import { z } from 'zod';
import { idSchema, requiredNameSchema, timestampSchema } from '../records/fields';

export const LANGUAGES = ['en', 'ru', 'es'] as const;
export const FLEET_ROLES = ['driver', 'manager'] as const;

export const languageSchema = z.enum(LANGUAGES);

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: requiredNameSchema,
  language: languageSchema,
  analyticsEnabled: z.boolean(),
  fleetId: idSchema.nullable(),
  fleetName: z.string().nullable(),
  fleetRole: z.enum(FLEET_ROLES).nullable(),
  createdAt: timestampSchema,
});

/** The body of `PATCH /account`, which responds with the user. */
export const profileUpdateSchema = userSchema
  .pick({ displayName: true, language: true, analyticsEnabled: true })
  .partial();

export type Language = z.infer<typeof languageSchema>;
export type FleetRole = (typeof FLEET_ROLES)[number];
export type User = z.infer<typeof userSchema>;
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;
