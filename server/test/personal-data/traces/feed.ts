export const impersonal = { timelineEntries: 'Only ids of things.' };
