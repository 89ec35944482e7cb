export { WhatsOnScreen as default } from '@/features/events/WhatsOnScreen';
