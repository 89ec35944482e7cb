export { MemberLayout as default } from '@/features/shell/MemberLayout';

export const unstable_settings = { anchor: '(tabs)' };
