/** The first segment of the addresses that each tab leads to. The feed has the rest. */
const reach: Record<string, string[]> = {
  '/opportunities': ['opportunities', 'applications', 'imports'],
  '/search': ['search', 'searches', 'lists', 'people', 'followers', 'works', 'organisations', 'projects'],
  '/messages': ['messages'],
  '/profile': [
    'profile',
    'career',
    'credits',
    'portfolios',
    'requests',
    'availability',
    'agenda',
    'options',
    'my-tickets',
    'settings',
    'sanctions',
    'moderation',
  ],
};

/** The tab under which a screen opened by its link is shown. */
export function tabOf(path: string): string {
  const segment = path.split('/')[1] ?? '';
  return Object.keys(reach).find((tab) => reach[tab]?.includes(segment)) ?? '/';
}
