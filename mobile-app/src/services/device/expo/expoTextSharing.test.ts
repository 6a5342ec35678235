import { Share } from 'react-native';

import { expoTextSharing } from './expoTextSharing';

test('the share sheet receives the text as its message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await expoTextSharing.shareText('Övningskörning på lördag');

  expect(share).toHaveBeenCalledWith({ message: 'Övningskörning på lördag' });
});
