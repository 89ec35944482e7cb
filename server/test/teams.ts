import { createProject } from '@coulisses/contract/projects';

export const projectInput = { title: 'Marée basse', status: 'active', field: 'performing-arts' };

/** The person's own project, or with `orgId` their organisation's. */
export const startProject = (person, input = {}) => person.call(createProject, { body: { ...projectInput, ...input } });
