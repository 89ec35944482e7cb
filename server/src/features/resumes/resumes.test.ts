import { limitReached } from '@coulisses/contract/core/problem';
import { damagedFile, tooHardToRead, unpacksTooLarge } from '@coulisses/contract/core/unreadable';
import { addCareerEntry, getProfile, updateProfile } from '@coulisses/contract/profiles';
import {
  brokenJson,
  importResume,
  maxResumeBytes,
  missingColumn,
  notResume,
  previewResume,
  resumeTooLarge,
  resumeTooLong,
} from '@coulisses/contract/resumes';
import { searchPeople } from '@coulisses/contract/search';
import { expect } from 'vitest';
import { idsOf, refusal, times } from '../../../test/answers.ts';
import {
  linkedInFiles,
  misdeclared,
  positions,
  positionsHeader,
  previewOf,
  resumeRequest,
  zipOf,
} from '../../../test/resumes.ts';
import { creditOn, startProject } from '../../../test/teams.ts';
import { test } from '../../../test/world.ts';
import { jsonResumeOf } from './to-json-resume.ts';

const profileOf = (person) => person.call(getProfile, { params: { id: person.id } });
const lines = (career) => career.map((entry) => [entry.title, entry.employer, entry.startYear, entry.endYear]);
const importFile = async (person, content) => person.call(importResume, { body: await previewOf(person, content) });

const jobs = [
  ['Régisseuse lumière', 'Théâtre des Berges', 2021, undefined],
  ['Électricienne', 'Festival des Îles', 2018, 2020],
];

test('a LinkedIn archive is previewed, with what cannot be taken and why, and nothing is stored', async ({ world }) => {
  const person = await world.member();
  const inFolder = Object.entries(linkedInFiles).map(([name, text]) => [`Basic_Export/${name}`, text]);
  const preview = await previewOf(person, zipOf({ ...Object.fromEntries(inFolder), '__MACOSX/._Skills.csv': '\0' }));

  expect(lines(preview.career)).toEqual([
    ...jobs,
    ['DNMADE régie', 'École des Cintres', 2015, 2018],
    ['Studies', 'Lycée du Port', 2015, 2015],
    ['Habilitation BR', 'Bureau Volta', 2023, 2023],
  ]);
  expect(preview).toMatchObject({
    bio: 'Lumière pour la danse.',
    skills: [{ name: 'grandMA3' }, { name: 'C++' }, { name: 'C#' }],
    links: [{ url: 'https://roux.example/a,b' }, { url: 'https://notes.example' }],
    works: [{ title: 'Marée basse', year: 2025, description: 'Un solo.', link: null }],
    leftOut: [{ what: 'Dessin, Cours du soir', why: 'It has no date.' }, { what: 'Link of “Marée basse”' }],
  });
  expect(JSON.stringify(preview)).not.toMatch(/Secrète|1990|Tiers/);
  expect(await profileOf(person)).toMatchObject({ career: [], skills: [], bio: '' });
});

test('a row whose cells have shifted is left out, and not given the wrong years', async ({ world }) => {
  const preview = await previewOf(await world.member(), `${positions}Le Quai,Cintrière,,Brest,,Jan 2012,Mar 2015`);
  expect(lines(preview.career)).toEqual(jobs);
  expect(preview.leftOut).toEqual([{ what: 'Le Quai, Cintrière', why: expect.stringContaining('more cells') }]);
});

test('importing twice adds nothing, even at the same instant, and the profile can be found', async ({ world }) => {
  const [person, recruiter] = await Promise.all([world.member(), world.member()]);
  const body = await previewOf(person, zipOf(linkedInFiles));
  const answers = await times(3, () => person.call(importResume, { body }));
  expect(answers.map(({ added }) => added).sort()).toEqual([0, 0, 12]);

  const profile = await profileOf(person);
  expect(profile.career).toHaveLength(5);
  expect(profile.career[0].description).toBe('Accueil des compagnies,\nconduite sur Eos');
  expect((await previewOf(person, positions)).career).toMatchObject([{ known: true }, { known: true }]);
  expect(await importFile(person, zipOf(linkedInFiles))).toEqual({ added: 0 });
  expect(await profileOf(person)).toEqual(profile);
  expect(idsOf((await recruiter.call(searchPeople, { query: { q: 'grandma3' } })).items)).toEqual([person.id]);
});

test('what the person wrote stays, and a full section refuses the whole import', async ({ world }) => {
  const person = await world.member();
  const skills = Array.from({ length: 28 }, (_, n) => `Skill ${n}`);
  await person.call(updateProfile, { body: { bio: 'Mine.', skills } });
  const typed = { title: 'regisseuse lumiere', employer: 'Theatre des Berges', startYear: 2021, endYear: 2026 };
  await person.call(addCareerEntry, { body: typed });

  const preview = await previewOf(person, zipOf(linkedInFiles));
  expect(preview).toMatchObject({ bio: '', room: { skills: 2 } });
  expect(await person.send(importResume, { body: preview })).toMatchObject(refusal(limitReached, 'skills'));
  expect((await profileOf(person)).career).toHaveLength(1);

  await person.call(importResume, { body: { career: preview.career.slice(0, 2), bio: 'Theirs.' } });
  expect(await profileOf(person)).toMatchObject({ bio: 'Mine.', career: [typed, { title: 'Électricienne' }] });
});

test('Positions.csv reads the same however a spreadsheet saved it', async ({ world }) => {
  const person = await world.member();
  const semicolons = (started, finished, ongoing = '') =>
    `Mon parcours;;;\r\n\r\nTITLE;company_name;Started on;Finished On\r\nRégisseuse lumière;Théâtre des Berges;2021;${ongoing}\r\n;;;\r\nÉlectricienne;Festival des Îles;${started};${finished}\r\n`;
  const files = [
    `\ufeff${positions}`,
    Buffer.from(`\ufeff${positions}`, 'utf16le'),
    Buffer.from(semicolons('juin-18', 'août-20', 'en cours'), 'latin1'),
    semicolons('Jun-18', '1-Aug-20', 'Present'),
    semicolons('01/06/2018', '8/1/20', 'N/A'),
    semicolons('2018-06-01T00:00:00', '20200801'),
    semicolons('43252', '2 020'),
  ];
  for (const file of files) expect(lines((await previewOf(person, file)).career)).toEqual(jobs);
});

test('a list of skills keeps each whole, whatever separator or fence surrounds it', async ({ world }) => {
  const person = await world.member();
  const files = [
    'Name\nLight; sound\n"Eos, Ion"',
    'Name,\nLight; sound,\n"Eos, Ion",',
    '```csv\nName\nLight; sound\n"Eos, Ion"\n```',
    '```json\n{"skills": ["Light; sound", "Eos, Ion"]}\n```',
  ];
  for (const file of files)
    expect((await previewOf(person, file)).skills).toMatchObject([{ name: 'Light; sound' }, { name: 'Eos, Ion' }]);
});

test('a row that cannot be read is named, in the reader’s language, and the others are kept', async ({ world }) => {
  const person = await world.member();
  const rows = ['A,Cintrier,,,20-Jan,', ',Habilleuse,,,2020,', 'C,Machiniste,,,2022,2020', 'D,Perchiste,,,2019,2019'];
  const file = resumeRequest([positionsHeader, ...rows].join('\n'));
  const { career, leftOut } = await person.call(previewResume, { ...file, headers: { 'accept-language': 'fr' } });
  expect(lines(career)).toEqual([['Perchiste', 'D', 2019, 2019]]);
  expect(leftOut).toEqual([
    { what: 'Cintrier, A', why: expect.stringContaining('20-Jan') },
    { what: 'Habilleuse', why: expect.stringMatching(/^Employeur.+obligatoire/) },
    { what: 'Machiniste, C', why: expect.stringContaining('La fin ne peut pas') },
  ]);
});

test('other files, and those past a limit, are refused with their cause', async ({ world }) => {
  const person = await world.member();
  const cases = [
    [notResume, ''],
    [notResume, linkedInFiles['Connections.csv']],
    [notResume, 'Name,Number\nDrawing,101'],
    [notResume, '{"name": "a package"}'],
    [notResume, zipOf({ 'messages.csv': positions })],
    [missingColumn, 'Company Name,Title,Started On\nA,Cintrier,2020'],
    [brokenJson, '// Mine\n{"work": []}'],
    [brokenJson, '{"work": [}'],
    [damagedFile, zipOf(linkedInFiles).subarray(0, 200)],
    [damagedFile, misdeclared(zipOf({ 'Positions.csv': positions }), 'size', positions.indexOf('Festival'))],
    [damagedFile, misdeclared(zipOf({ 'Positions.csv': positions }), 'checksum', 1)],
    [unpacksTooLarge, zipOf({ 'Positions.csv': ' '.repeat(41 * 1024 ** 2) })],
    [tooHardToRead, zipOf(Object.fromEntries(Array.from({ length: 2001 }, (_, at) => [`${at}.jpg`, ''])))],
    [resumeTooLong, `Name\n${'Eos\n'.repeat(1001)}`],
    [resumeTooLarge, Buffer.alloc(maxResumeBytes + 1)],
  ];
  for (const [problem, content] of cases)
    expect(await person.send(previewResume, resumeRequest(content))).toMatchObject(refusal(problem));
});

test('a JSON Resume written by hand, or in the older schema, is read', async ({ world }) => {
  const resume = {
    basics: { website: 'roux.example', profiles: null },
    work: [{ company: 'Festival des Îles', position: 'Électricienne', startDate: 2018, highlights: ['Two stages'] }],
    education: { institution: 'Les Cintres', studyType: 'BTS', area: 'Son', end_date: '2017-06' },
    skills: ['Eos', { name: 'Sound', keywords: ['Dante'] }],
    awards: [{ title: 'Prix du Port' }],
  };
  expect(await previewOf(await world.member(), JSON.stringify(resume))).toMatchObject({
    career: [
      { kind: 'work', employer: 'Festival des Îles', startYear: 2018, description: '• Two stages' },
      { kind: 'education', title: 'BTS, Son', startYear: 2017, endYear: 2017 },
    ],
    skills: [{ name: 'Eos' }, { name: 'Sound' }, { name: 'Dante' }],
    links: [{ url: 'https://roux.example' }],
    leftOut: [{ what: 'Prix du Port' }],
  });
});

test('our own JSON Resume gives another account the same profile, but for credits', async ({ world }) => {
  const [person, lead, newcomer] = await times(3, () => world.member());
  await importFile(person, zipOf(linkedInFiles));
  await creditOn(lead, await startProject(lead, { title: 'Solstice' }), person);
  const file = JSON.stringify(await jsonResumeOf(world.services.database.read(), person.id));

  expect((await previewOf(newcomer, zipOf({ 'resume.json': file }))).leftOut).toMatchObject([{ what: 'Solstice' }]);
  await importFile(newcomer, file);
  const withoutIds = async (whose) =>
    JSON.stringify({ ...(await profileOf(whose)), displayName: '' }, (key, value) =>
      ['id', 'userId'].includes(key) ? undefined : value,
    );
  expect(await withoutIds(newcomer)).toEqual(await withoutIds(person));
  expect(await importFile(person, file)).toEqual({ added: 0 });
});
