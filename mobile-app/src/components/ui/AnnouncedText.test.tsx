import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { AnnouncedText } from './AnnouncedText';
import { renderWithProviders } from '../../../testing/renderWithProviders';

test('only a change of the text is announced', async () => {
  await renderWithProviders(<AnnouncedText>January</AnnouncedText>);

  await screen.rerenderAsync(<AnnouncedText>February</AnnouncedText>);

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
    ['February'],
  ]);
});
