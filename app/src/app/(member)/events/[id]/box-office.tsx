export { BoxOfficeScreen as default } from '@/features/tickets/BoxOfficeScreen';
