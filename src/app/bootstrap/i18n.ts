// Hermes has no Intl.PluralRules, without which French plurals are wrong.
import 'intl-pluralrules';
import { LANGUAGES, LIMITS, type Language } from '@aplomb/core';
import { createInstance, type i18n } from 'i18next';
import type { InjectionToken } from 'tsyringe';
import { assistantStrings } from '../../features/assistant';
import { authStrings } from '../../features/auth';
import { estimateStrings } from '../../features/estimate';
import { projectsStrings } from '../../features/projects';
import { pricesStrings } from '../../features/prices';
import { exportStrings } from '../../features/export';
import { certificateStrings } from '../../features/certificate';
import { visualizeStrings } from '../../features/visualize';
import { plansStrings } from '../../features/plans';
import { offersStrings } from '../../features/offers';
import { syncStrings } from '../../features/sync';
import { settingsStrings } from '../../features/settings';
import { fileStrings } from '../../shared/ui/files/strings';
import { commonStrings } from '../../shared/ui/locales/common';
import { errorStrings } from '../../shared/ui/locales/errors';
import { validationStrings } from '../../shared/ui/locales/validation';

const STRINGS = {
  common: commonStrings,
  errors: errorStrings,
  files: fileStrings,
  validation: validationStrings,
  assistant: assistantStrings,
  auth: authStrings,
  estimate: estimateStrings,
  projects: projectsStrings,
  prices: pricesStrings,
  export: exportStrings,
  certificate: certificateStrings,
  visualize: visualizeStrings,
  plans: plansStrings,
  offers: offersStrings,
  sync: syncStrings,
  settings: settingsStrings,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {
      translation: {
        [Section in keyof typeof STRINGS]: (typeof STRINGS)[Section]['en'];
      };
    };
  }
}

export const I18N: InjectionToken<i18n> = Symbol('i18n');

function stringsIn(language: Language): object {
  return Object.fromEntries(
    Object.entries(STRINGS).map(([section, strings]) => [
      section,
      strings[language],
    ]),
  );
}

export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    lng: 'en',
    initAsync: false,
    resources: Object.fromEntries(
      LANGUAGES.map(language => [
        language,
        { translation: stringsIn(language) },
      ]),
    ),
    interpolation: {
      // Strings end up in <Text>, never in HTML.
      escapeValue: false,
      defaultVariables: {
        maxLines: LIMITS.linesPerProject,
        maxPages: LIMITS.pdfPages,
        maxRenders: LIMITS.waitingRenders,
        maxWishes: LIMITS.wishesPerMessage,
      },
    },
  });
  return instance;
}

export function languageOf(locale: string): Language {
  return (
    LANGUAGES.find(language => locale.toLowerCase().startsWith(language)) ??
    'en'
  );
}
