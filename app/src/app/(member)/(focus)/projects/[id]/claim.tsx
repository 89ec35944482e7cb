export { ClaimCreditScreen as default } from '@/features/projects/NewCreditScreen';
