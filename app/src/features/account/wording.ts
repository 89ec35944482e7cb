export const accountPhrases = {
  devices: { en: 'Devices', fr: 'Appareils' },
  data: { en: 'Your data', fr: 'Vos données' },
  deleteAccount: { en: 'Delete account', fr: 'Supprimer le compte' },
};
