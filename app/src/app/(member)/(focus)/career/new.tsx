export { NewCareerEntry as default } from '@/features/profiles/editors/CareerEditor';
