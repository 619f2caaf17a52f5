import { z } from 'zod';

export const LANGUAGES = ['en', 'fr'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export type Translated<Value = string> = Record<Language, Value>;
export const translatedTextSchema = z.object({
  en: z.string().min(1),
  fr: z.string().min(1),
});
