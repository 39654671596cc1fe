export { AccountScreen as default } from '@/features/auth/screens/AccountScreen';
