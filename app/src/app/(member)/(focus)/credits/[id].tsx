export { CreditScreen as default } from '@/features/projects/CreditScreen';
