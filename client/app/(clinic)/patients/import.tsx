export { PatientImportScreen as default } from '@/features/spreadsheets/screens/PatientImportScreen';
