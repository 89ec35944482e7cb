import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { importResume } from '@coulisses/contract/resumes';
import { expect } from 'vitest';
import { previewOf } from '../resumes.ts';
import { test } from '../world.ts';

const folder = join(process.env.SAMPLES_DIR, 'resumes');
const yearOf = (date) => Number(date.slice(0, 4));

test('each JSON Resume shows its career and education, and imports once', async ({ world }) => {
  const names = readdirSync(folder);
  expect(names).not.toEqual([]);
  for (const name of names) {
    const person = await world.member();
    const bytes = readFileSync(join(folder, name));
    const { work, education } = JSON.parse(bytes);
    const preview = await previewOf(person, bytes);
    const entry = (kind, employer, title, { startDate, endDate }) =>
      expect.objectContaining({ kind, employer, title, startYear: yearOf(startDate), endYear: yearOf(endDate) });
    expect(preview.career).toEqual(
      expect.arrayContaining([
        ...work.map((job) => entry('work', job.name, job.position, job)),
        ...education.map((course) =>
          entry('education', course.institution, expect.stringContaining(course.area), course),
        ),
      ]),
    );
    // One summary is longer than a bio, which the person shortens in the app.
    const body = { ...preview, bio: undefined };
    expect((await person.call(importResume, { body })).added).toBeGreaterThan(preview.career.length);
    expect(await person.call(importResume, { body })).toEqual({ added: 0 });
  }
});
