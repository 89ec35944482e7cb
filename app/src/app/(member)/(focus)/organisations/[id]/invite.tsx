export { InviteMemberScreen as default } from '@/features/organisations/InviteMemberScreen';
