export { PersonScreen as default } from '@/components/screens/checkout/PersonScreen';
