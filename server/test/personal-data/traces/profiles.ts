import { addCareerEntry, addWork, updateProfile } from '@coulisses/contract/profiles';

export async function leave({ person, marker, photo }) {
  await person.call(updateProfile, {
    body: {
      bio: marker('bio'),
      skills: [marker('skill')],
      links: [{ label: marker('linkLabel'), url: `example.test/${marker('linkUrl')}` }],
      photoId: await photo('portrait'),
    },
  });
  await person.call(addCareerEntry, {
    body: {
      title: marker('careerTitle'),
      employer: marker('employer'),
      description: marker('careerDescription'),
      startYear: 2020,
    },
    headers: { 'idempotency-key': 'a-stored-reply' },
  });
  const imageId = await photo('workImage');
  await person.call(addWork, {
    body: {
      title: marker('workTitle'),
      year: 2024,
      role: marker('workRole'),
      description: marker('workDescription'),
      link: `example.test/${marker('workLink')}`,
      imageIds: [imageId],
      imageDescriptions: { [imageId]: marker('workImageDescription') },
    },
  });
}
