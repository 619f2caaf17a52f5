import { en } from './en';
import { fr } from './fr';

export const plansStrings = { en, fr };
