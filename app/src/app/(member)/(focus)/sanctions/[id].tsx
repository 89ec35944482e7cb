export { AppealScreen as default } from '@/features/moderation/AppealScreen';
