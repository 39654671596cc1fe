export { SettingsScreen as default } from '@/features/clinic/screens/SettingsScreen';
