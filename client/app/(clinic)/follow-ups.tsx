export { FollowUpsScreen as default } from '@/features/follow-ups/screens/FollowUpsScreen';
