export { InviteToProjectScreen as default } from '@/features/projects/NewCreditScreen';
