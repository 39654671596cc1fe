export { ReissueScreen as default } from '@/features/prescriptions/screens/ReissueScreen';
