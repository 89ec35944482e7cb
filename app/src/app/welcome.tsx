export { WelcomeScreen as default } from '@/features/sessions/WelcomeScreen';
