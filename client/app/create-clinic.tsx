export { CreateClinicScreen as default } from '@/features/clinic/screens/CreateClinicScreen';
