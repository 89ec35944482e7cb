export { HoldScreen as default } from '@/features/hiring/HoldScreen';
