export { SettingsScreen as default } from '@/components/screens/sync/SettingsScreen';
