export { ApplicationScreen as default } from '@/features/applications/ApplicationScreen';
