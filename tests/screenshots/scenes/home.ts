import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'officer',
    role: 'officer',
    steps: ({ page }) => page.getByRole('tab', { name: 'Home' }).waitFor(),
  },
];
