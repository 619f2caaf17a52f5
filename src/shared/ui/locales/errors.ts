import type { AppErrorCode } from '../../application/AppError';

const en: Record<AppErrorCode | 'unexpected', string> = {
  unexpected: 'Something went wrong. Try again.',
  offline: 'You are offline. Reconnect and try again.',
  unreachable: 'The server cannot be reached. Try again in a moment.',
  storage_failed:
    'Could not save on this phone. Free some space and try again.',
  app_outdated:
    'This data comes from a newer version of Aplomb. Update the app.',
  too_many_lines: 'A project holds at most {{maxLines, number}} lines.',
  changes_set_aside:
    'The server refused some changes to this project. Review them from the project list first.',
  camera_refused:
    'Aplomb needs the camera to photograph your property. Allow it in the phone’s settings, or choose from the gallery.',
  camera_unavailable: 'No camera is available. Choose from the gallery.',
  photos_refused:
    'Aplomb needs access to your photos to use the one that you choose. Allow it in the phone’s settings.',
  pick_failed:
    'This file could not be opened. If it is in the cloud, download it to the phone first.',
  invalid_request:
    'The server did not accept this request. Check what you entered.',
  invalid_record: 'The server did not accept these values.',
  invalid_reset_code:
    'This code is wrong or has expired. Check it, or ask for a new one.',
  unauthorized: 'Your session has ended. Sign in again.',
  wrong_credentials: 'The email or password is wrong.',
  not_found: 'This is not on the server.',
  unknown_project: 'This project is not on the server.',
  email_taken: 'An account with this email already exists. Sign in instead.',
  clock_ahead: 'This phone’s clock is ahead. Check its date and time.',
  epoch_changed: 'The server was restored. Try again in a moment.',
  not_approved: 'Approve the structure first.',
  project_purged: 'This project was deleted.',
  too_large:
    'This is too large. The limit is 20 MB for a PDF and 15 MB for an image.',
  unsupported_file:
    'This type of file is not supported. Use a PDF, JPEG, PNG, WebP or HEIC.',
  too_many_wishes:
    'This asks for more than {{maxWishes}} pieces of work. Delete it, and send it a few rooms at a time.',
  limit_reached: 'This project has reached its limit.',
  too_many_pages:
    'This PDF has more than {{maxPages, number}} pages. Keep only the ones that matter.',
  too_many_pixels: 'This image has more than 50 megapixels. Use a smaller one.',
  damaged_file: 'This file is damaged. Download or export it again.',
  password_protected: 'This PDF needs a password. Save a copy without one.',
  not_a_certificate: 'This document does not look like an energy certificate.',
  unreadable_document:
    'This document could not be read. Try the original file or a sharper scan.',
  too_many_renders:
    '{{maxRenders}} renders are already waiting in this project. Let one finish first.',
  rate_limited: 'Too many tries. Wait a few minutes.',
  internal_error: 'Something went wrong on the server. Try again.',
  ai_failed: 'The AI’s answer could not be used. Try again.',
  ai_unavailable: 'The AI is not available right now.',
  ai_timeout: 'No answer after 60 seconds.',
  timeout: 'No answer after 60 seconds.',
};

const fr: typeof en = {
  unexpected: 'Une erreur est survenue. Réessayez.',
  offline: 'Vous êtes hors ligne. Réessayez au retour de la connexion.',
  unreachable: 'Le serveur est injoignable. Réessayez dans un instant.',
  storage_failed:
    'Enregistrement impossible sur ce téléphone. Libérez de l’espace et réessayez.',
  app_outdated:
    'Ces données viennent d’une version plus récente d’Aplomb. Mettez l’application à jour.',
  too_many_lines: 'Un projet contient au plus {{maxLines, number}} lignes.',
  changes_set_aside:
    'Le serveur a refusé des modifications de ce projet. Examinez-les d’abord depuis la liste des projets.',
  camera_refused:
    'Aplomb a besoin de l’appareil photo pour photographier votre bien. Autorisez-le dans les réglages du téléphone, ou choisissez dans la galerie.',
  camera_unavailable:
    'Aucun appareil photo n’est disponible. Choisissez dans la galerie.',
  photos_refused:
    'Aplomb a besoin d’accéder à vos photos pour utiliser celle que vous choisissez. Autorisez-le dans les réglages du téléphone.',
  pick_failed:
    'Impossible d’ouvrir ce fichier. S’il est dans le cloud, téléchargez-le d’abord sur le téléphone.',
  invalid_request: 'Le serveur a refusé cette demande. Vérifiez votre saisie.',
  invalid_record: 'Le serveur a refusé ces valeurs.',
  invalid_reset_code:
    'Ce code est incorrect ou a expiré. Vérifiez-le ou demandez-en un autre.',
  unauthorized: 'Votre session a pris fin. Reconnectez-vous.',
  wrong_credentials: 'L’e-mail ou le mot de passe est incorrect.',
  not_found: 'Cet élément n’est pas sur le serveur.',
  unknown_project: 'Ce projet n’est pas sur le serveur.',
  email_taken: 'Un compte existe déjà avec cet e-mail. Connectez-vous.',
  clock_ahead: 'L’horloge de ce téléphone avance. Vérifiez la date et l’heure.',
  epoch_changed: 'Le serveur a été restauré. Réessayez dans un instant.',
  not_approved: 'Validez d’abord la structure.',
  project_purged: 'Ce projet a été supprimé.',
  too_large:
    'Ce fichier est trop lourd. La limite est de 20 Mo pour un PDF et de 15 Mo pour une image.',
  unsupported_file:
    'Ce type de fichier n’est pas pris en charge. Utilisez un PDF, JPEG, PNG, WebP ou HEIC.',
  too_many_wishes:
    'Ce message demande plus de {{maxWishes}} postes. Supprimez-le et envoyez-le quelques pièces à la fois.',
  limit_reached: 'Ce projet a atteint sa limite.',
  too_many_pages:
    'Ce PDF dépasse {{maxPages, number}} pages. Ne gardez que les pages utiles.',
  too_many_pixels:
    'Cette image dépasse 50 mégapixels. Choisissez-en une plus petite.',
  damaged_file:
    'Ce fichier est endommagé. Téléchargez-le ou exportez-le de nouveau.',
  password_protected:
    'Ce PDF demande un mot de passe. Enregistrez-en une copie sans mot de passe.',
  not_a_certificate: 'Ce document ne ressemble pas à un DPE.',
  unreadable_document:
    'Ce document est illisible. Essayez le fichier d’origine ou un scan plus net.',
  too_many_renders:
    '{{maxRenders}} rendus sont déjà en attente dans ce projet. Attendez la fin de l’un d’eux.',
  rate_limited: 'Trop de tentatives. Patientez quelques minutes.',
  internal_error: 'Une erreur est survenue sur le serveur. Réessayez.',
  ai_failed: 'La réponse de l’IA est inutilisable. Réessayez.',
  ai_unavailable: 'L’IA est indisponible pour le moment.',
  ai_timeout: 'Pas de réponse après 60 secondes.',
  timeout: 'Pas de réponse après 60 secondes.',
};

export const errorStrings = { en, fr };
