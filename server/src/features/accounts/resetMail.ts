import { RESET_CODE_MINUTES, type Translated } from '@aplomb/core';
import type { Mail } from '../../shared/mail/Mailer';

export const RESET_MAIL: Translated<(code: string) => Omit<Mail, 'to'>> = {
  en: code => ({
    subject: 'Reset your Aplomb password',
    text: [
      `Your reset code is ${code}`,
      `Enter it in Aplomb to choose a new password. It works once, for ${RESET_CODE_MINUTES} minutes.`,
      'If you did not ask for it, ignore this message. Your password has not changed.',
    ].join('\n\n'),
  }),
  fr: code => ({
    subject: 'Réinitialisez votre mot de passe Aplomb',
    text: [
      `Votre code de réinitialisation est ${code}`,
      `Saisissez-le dans Aplomb pour choisir un nouveau mot de passe. Il est valable une seule fois, pendant ${RESET_CODE_MINUTES} minutes.`,
      'Si vous ne l’avez pas demandé, ignorez ce message. Votre mot de passe reste inchangé.',
    ].join('\n\n'),
  }),
};
