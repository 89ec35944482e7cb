import { previewResume } from '@coulisses/contract/resumes';
import { strToU8, zipSync } from 'fflate';

export const positionsHeader = 'Company Name,Title,Description,Location,Started On,Finished On';

export const positions = `${positionsHeader}
Théâtre des Berges,Régisseuse lumière,"Accueil des compagnies,
conduite sur Eos",Lyon,Sep 2021,
Festival des Îles,Électricienne,,Brest,Jun 2018,Aug 2020
`;

export const linkedInFiles = {
  'Profile.csv': `First Name,Last Name,Address,Birth Date,Headline,Summary,Websites
Maëlle,Roux,3 rue Secrète,"Jan 2, 1990",Régie,Lumière pour la danse.,"[PORTFOLIO:https://roux.example/a,b,BLOG:notes.example]"`,
  'Positions.csv': positions,
  'Education.csv': `School Name,Start Date,End Date,Notes,Degree Name,Activities
École des Cintres,2015,2018,,DNMADE régie,
Lycée du Port,,2015,,,
Cours du soir,,,,Dessin,`,
  'Skills.csv': 'Name\ngrandMA3\nC++\nC#\nGRANDMA3',
  'Certifications.csv':
    'Name,Url,Authority,Started On,Finished On,License Number\nHabilitation BR,,Bureau Volta,Mar 2023,Mar 2026,42',
  'Projects.csv': 'Title,Description,Url,Started On,Finished On\nMarée basse,Un solo.,javascript:void(0),2024,Jan 2025',
  'Connections.csv': 'First Name,Last Name,Company,Position\nJean,Tiers,Ailleurs,Directeur',
};

export const zipOf = (files) =>
  zipSync(Object.fromEntries(Object.entries(files).map(([path, text]) => [path, strToU8(text)])));

export const resumeRequest = (content, name = 'export') => ({ file: new File([content], name) });

export const previewOf = (person, content) => person.call(previewResume, resumeRequest(content));

/** The same zip, with another checksum or size declared for its one file, in its header and its directory alike. */
export function misdeclared(zip, what, value) {
  const copy = Buffer.from(zip);
  const at = { checksum: 14, size: 22 }[what];
  for (const offset of [at, copy.lastIndexOf('PK\x01\x02') + at + 2]) copy.writeUInt32LE(value, offset);
  return copy;
}
