import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { TextField } from '@/components/ui/TextField';
import { renderScreen } from '@/tests/support/render-screen';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announce.mockClear());

it('announces each message once on iOS', () => {
  render(<LiveRegion message="Sending" />);
  screen.rerender(<LiveRegion message="Sending" />);
  screen.rerender(<LiveRegion message="Saving" />);

  expect(announce.mock.calls).toEqual([['Sending'], ['Saving']]);
});

it("announces a banner's title and message", async () => {
  await renderScreen(<Banner tone="warning" title="Not enough stock" message="Only 3 are left" />);

  expect(announce).toHaveBeenCalledWith('Not enough stock. Only 3 are left');
});

it('announces the error of a field outside a FormScreen with its label', async () => {
  await renderScreen(<TextField label="Reason" error="Fill in this field" />);

  expect(announce).toHaveBeenCalledWith('Reason: Fill in this field');
});
