import { screen } from '@testing-library/react-native';

import { SourceNote } from './SourceNote';
import { renderWithProviders } from '../../../testing/renderWithProviders';

test('a statute is named once with all its provisions', async () => {
  await renderWithProviders(
    <SourceNote source="1998:1276 3 kap. 5 §; physics; 1998:1276 3 kap. 18 §;1998:1276 3 kap. 5 §" />,
  );

  expect(
    screen.getByText('Sources: Trafikförordningen 3 kap. 5 §, 3 kap. 18 § · physics'),
  ).toBeVisible();
});
