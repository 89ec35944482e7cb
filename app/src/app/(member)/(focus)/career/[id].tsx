export { EditCareerEntryScreen as default } from '@/features/profiles/editors/CareerEditor';
