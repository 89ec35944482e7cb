export { EditCareerEntry as default } from '@/features/profiles/editors/CareerEditor';
