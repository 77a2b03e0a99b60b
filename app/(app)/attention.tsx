export { AttentionScreen as default } from '@/components/screens/home/AttentionScreen';
