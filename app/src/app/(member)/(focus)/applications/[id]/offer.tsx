export { OfferScreen as default } from '@/features/hiring/OfferScreen';
