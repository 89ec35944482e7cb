export const sectionTitles = {
  identity: { en: 'Edit profile', fr: 'Modifier le profil' },
  bio: { en: 'Bio', fr: 'Bio' },
  works: { en: 'Works', fr: 'Réalisations' },
  trades: { en: 'Further trades', fr: 'Autres métiers' },
  skills: { en: 'Skills', fr: 'Compétences' },
  work: { en: 'Career', fr: 'Parcours' },
  education: { en: 'Education', fr: 'Formation' },
  links: { en: 'Links', fr: 'Liens' },
};
