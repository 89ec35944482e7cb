export { GiveTicketsScreen as default } from '@/features/tickets/GiveTicketsScreen';
