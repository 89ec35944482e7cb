export { CancelScreen as default } from '@/features/hiring/CancelScreen';
