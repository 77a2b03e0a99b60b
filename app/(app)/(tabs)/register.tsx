export { AssetsScreen as default } from '@/components/screens/assets/AssetsScreen';
