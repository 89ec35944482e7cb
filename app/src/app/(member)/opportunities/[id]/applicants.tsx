export { ApplicantsScreen as default } from '@/features/applications/ApplicantsScreen';
