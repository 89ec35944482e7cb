export { NewListScreen as default } from '@/features/lists/editors';
