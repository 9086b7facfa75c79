import { fireEvent, screen } from '@testing-library/react-native';

import { setUpFakeServer } from '@/test/fakeServer';
import { renderWithProviders } from '@/test/render';

import { CommunitySpeciesBlock } from './CommunitySpeciesBlock';

const server = setUpFakeServer();

test('says so when no catch has been shared', async () => {
  server.respond('get', '/waters/{id}/species', { species: [] });

  renderWithProviders(<CommunitySpeciesBlock waterId="lake" />, { server });

  expect(await screen.findByText('No shared catches yet')).toBeVisible();
});

test('lists the species after a retry', async () => {
  server.fail('get', '/waters/{id}/species');
  renderWithProviders(<CommunitySpeciesBlock waterId="lake" />, { server });
  const retryButton = await screen.findByRole('button', { name: /Unavailable, retry/ });
  server.respond('get', '/waters/{id}/species', { species: [{ name: 'Crappie', catchCount: 1200 }] });

  fireEvent.press(retryButton);

  expect(await screen.findByLabelText('Catches shared here: Crappie 1,200')).toBeVisible();
});
