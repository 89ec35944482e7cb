export const signInPhrases = {
  signIn: { en: 'Sign in', fr: 'Se connecter' },
  send: { en: 'Send me a code', fr: 'Recevoir un code' },
  signOut: { en: 'Sign out', fr: 'Se déconnecter' },
  outage: { en: 'Sign-in unavailable, try again', fr: 'Connexion indisponible, réessayez' },
};
