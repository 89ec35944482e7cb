export { TeamScreen as default } from '@/features/organisations/TeamScreen';
