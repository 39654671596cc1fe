export { ClinicShell as default } from '@/features/shell/components/ClinicShell';
