import { problem } from './problem.ts';

// Why a file cannot be read, whichever feature reads it.

export const unpacksTooLarge = problem(413, 'unpacks_too_large', {
  en: 'This file holds over {megabytes, number} MB once unpacked. Remove what is not needed, and try again.',
  fr: 'Ce fichier dépasse {megabytes, number} Mo une fois décompressé. Retirez-en le superflu, puis réessayez.',
});
export const tooHardToRead = problem(413, 'too_hard_to_read', {
  en: 'This file is too large or too intricate to read. Split it, or save it as CSV.',
  fr: 'Ce fichier est trop volumineux ou trop complexe. Scindez-le, ou enregistrez-le en CSV.',
});
export const damagedFile = problem(415, 'damaged_file', {
  en: 'This file is damaged or incomplete. Save it again.',
  fr: 'Ce fichier est abîmé ou incomplet. Enregistrez-le de nouveau.',
});
export const otherSpreadsheet = problem(415, 'other_spreadsheet', {
  en: 'Only .xlsx and CSV spreadsheets with no password can be read. Save it in one of these formats.',
  fr: 'Seuls les tableurs .xlsx et CSV sans mot de passe sont lisibles. Enregistrez-le dans l’un de ces formats.',
});
export const strayQuote = problem(415, 'stray_quote', {
  en: 'A quotation mark in row {row} is out of place or never closed. Mend it, and try again.',
  fr: 'Un guillemet de la ligne {row} est mal placé ou jamais refermé. Corrigez-le, puis réessayez.',
});

export const rowOverflows = {
  en: 'This row has more cells than the header. Put quotation marks around any text that holds the separator.',
  fr: 'Cette ligne a plus de cellules que l’en-tête. Mettez entre guillemets tout texte qui contient le séparateur.',
};
