const linking =
  'a an and at by for from in of on or the to with au aux d de des du en et l la le les ou pour un une avec';
const nearness = 'near around within based pres autour vers sur dans base basee km area alentours proche secteur';
const asking = 'looking cherche recherche je j i need besoin someone';
/** What is left of "régisseur·se" and "H/F". */
const genderMarks = 'e se ne fe euse rice trice ere h f';

/** Words that people type around what they are looking for. */
export const smallWords: ReadonlySet<string> = new Set([linking, nearness, asking, genderMarks].join(' ').split(' '));
