export { IdentityEditor as default } from '@/features/profiles/editors/IdentityEditor';
