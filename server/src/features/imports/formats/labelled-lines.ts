import type { Entry } from './entry.ts';
import { meaningOf, type Topic } from './headings.ts';

const ofTheirOwn: Topic[] = ['title', 'description', 'requirements', 'url'];

/** What a description says in lines such as "Lieu : Lyon", which is how most feeds give their facts. */
export function labelledLines(description: string): Entry['says'] {
  const says: Entry['says'] = {};
  for (const [, label = '', text = ''] of description.matchAll(/^([^:\n]{2,45}):(.{1,200})$/gm)) {
    const topic = meaningOf(label)?.topic;
    if (topic && !ofTheirOwn.includes(topic) && text.trim())
      says[topic] ??= { label, text: text.trim(), inDescription: true };
  }
  return says;
}
