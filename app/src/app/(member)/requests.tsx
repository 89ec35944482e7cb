export { RequestsScreen as default } from '@/features/projects/RequestsScreen';
