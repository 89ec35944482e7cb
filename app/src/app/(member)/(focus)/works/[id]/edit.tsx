export { EditWorkScreen as default } from '@/features/profiles/editors/WorkEditor';
