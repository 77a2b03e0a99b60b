import { render, screen } from '@testing-library/react-native';
import { Dimensions, View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';

const picture = <View testID="picture" />;

function setFontScale(fontScale: number): void {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
}

it('shows `leading` at the default text size', () => {
  setFontScale(1);
  render(<ListRow title="Drill" leading={picture} />);

  expect(screen.getByTestId('picture')).toBeOnTheScreen();
});

it('omits `leading` beside enlarged text', () => {
  setFontScale(2);
  render(<ListRow title="Drill" leading={picture} />);

  expect(screen.queryByTestId('picture')).toBeNull();
});

it('shows `leading` beside enlarged text with `keepsLeading`', () => {
  setFontScale(2);
  render(<ListRow title="Drill" leading={picture} keepsLeading />);

  expect(screen.getByTestId('picture')).toBeOnTheScreen();
});

it('limits the title to `titleLineCount` lines', () => {
  setFontScale(1);
  render(<ListRow title="Drill" titleLineCount={3} />);

  expect(screen.getByText('Drill')).toHaveProp('numberOfLines', 3);
});
