export { LinkScreen as default } from '@/features/sessions/LinkScreen';
