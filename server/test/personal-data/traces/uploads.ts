export async function leave({ photo, cv }) {
  await photo('unattachedPhoto');
  await cv('unattachedCv');
}
