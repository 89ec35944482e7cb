export { AgendaScreen as default } from '@/features/hiring/AgendaScreen';
