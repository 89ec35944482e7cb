export { NewWorkScreen as default } from '@/features/profiles/editors/WorkEditor';
