export { LabelsScreen as default } from '@/components/screens/transfer/LabelsScreen';
