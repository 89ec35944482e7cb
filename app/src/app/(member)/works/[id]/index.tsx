export { WorkScreen as default } from '@/features/profiles/WorkScreen';
