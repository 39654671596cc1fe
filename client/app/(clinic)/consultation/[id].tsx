export { ConsultationScreen as default } from '@/features/visits/screens/ConsultationScreen';
