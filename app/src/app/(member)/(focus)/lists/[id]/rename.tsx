export { RenameListScreen as default } from '@/features/lists/editors';
