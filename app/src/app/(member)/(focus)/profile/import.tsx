export { ResumeScreen as default } from '@/features/resumes/ResumeScreen';
