import { Share } from 'react-native';

import { shareText } from '@/services/device/share-text';

it('hands the text to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await shareText('7KQ2M-XW9RD');

  expect(share).toHaveBeenCalledWith({ message: '7KQ2M-XW9RD' });
});
