export { NewWork as default } from '@/features/profiles/editors/WorkEditor';
