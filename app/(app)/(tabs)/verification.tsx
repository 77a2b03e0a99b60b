export { RunsScreen as default } from '@/components/screens/verification/RunsScreen';
