import { render, screen } from '@testing-library/react-native';

import { SwitchRow } from '@/components/ui/SwitchRow';

it('labels the switch with the prop that the native view reads', () => {
  render(<SwitchRow label="Record positions" isOn onChange={jest.fn()} />);

  expect(screen.getByRole('switch')).toHaveProp('accessibilityLabel', 'Record positions');
});
