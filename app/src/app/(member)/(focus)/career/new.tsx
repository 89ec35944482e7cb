export { NewCareerEntryScreen as default } from '@/features/profiles/editors/CareerEditor';
