export { EditWork as default } from '@/features/profiles/editors/WorkEditor';
