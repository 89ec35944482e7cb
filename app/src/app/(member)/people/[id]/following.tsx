export { FollowingScreen as default } from '@/features/follows/FollowLists';
