export { AnswerScreen as default } from '@/features/applications/AnswerScreen';
