export { SignInScreen as default } from '@/features/sessions/SignInScreen';
