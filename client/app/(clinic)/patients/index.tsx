export { PatientsScreen as default } from '@/features/patients/screens/PatientsScreen';
