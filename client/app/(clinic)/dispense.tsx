export { DispenseQueueScreen as default } from '@/features/prescriptions/screens/DispenseQueueScreen';
