import { AccessibilityInfo } from 'react-native';

import { PositionStatus } from '@/components/checkout/PositionStatus';
import { NO_POSITION } from '@/domain/position/position-stamp';
import type { PositionState } from '@/services/position/track-position';
import { renderScreen } from '@/tests/support/render-screen';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

async function renderStatus(state: PositionState): Promise<void> {
  announce.mockClear();
  await renderScreen(<PositionStatus fix={{ ...state, getStamp: () => NO_POSITION, retry: jest.fn() }} />);
}

it('announces that no position was found', async () => {
  await renderStatus({ status: 'unavailable', position: null });

  expect(announce).toHaveBeenCalledTimes(1);
});

it('does not announce the accuracy of a fix', async () => {
  await renderStatus({ status: 'found', position: { lat: 0, lng: 0, accuracyMetres: 12, timestamp: 0 } });

  expect(announce).not.toHaveBeenCalled();
});
