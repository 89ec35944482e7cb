export { OptionScreen as default } from '@/features/hiring/OptionScreen';
