export { SignedInLayout as default } from '@/components/navigation/SignedInLayout';
export { RenderErrorScreen as ErrorBoundary } from '@/components/screens/RenderErrorScreen';

/** Puts the tabs below a deep-linked route, so that it has a screen to go back to. */
export const unstable_settings = { anchor: '(tabs)' };
