import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';

import { addRecentWater, clearRecentWaters } from '@/store/recentWaters';
import { setUpFakeServer } from '@/test/fakeServer';
import { createWater } from '@/test/fixtures/conditionsFixtures';
import { renderWithProviders } from '@/test/render';

import { SearchScreen } from './SearchScreen';

jest.mock('expo-location');

const server = setUpFakeServer();

function setPermission(status: Location.PermissionStatus) {
  const permission = {
    status,
    granted: status === Location.PermissionStatus.GRANTED,
    canAskAgain: true,
    expires: 'never',
  } as const;
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(permission);
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue(permission);
}

beforeEach(() => {
  clearRecentWaters();
  setPermission(Location.PermissionStatus.GRANTED);
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue({
    timestamp: 0,
    coords: {
      latitude: 32.81234,
      longitude: -95.54321,
      accuracy: 5,
      altitude: null,
      altitudeAccuracy: null,
      heading: null,
      speed: null,
    },
  });
});

function searchFor(text: string) {
  renderWithProviders(<SearchScreen isNearby={false} />, { server });
  fireEvent.changeText(screen.getByLabelText('Search any water'), text);
}

describe('typed search', () => {
  test.each([
    ['TX', 'Wood', 'Lake · TX · Wood County'],
    ['LA', 'Sabine', 'Lake · LA · Sabine Parish'],
  ])('a result in %s shows its type, state and county', async (state, county, expected) => {
    server.respond('get', '/waters', { waters: [createWater({ state, county })] });
    searchFor('lake');
    expect(await screen.findByText(expected)).toBeVisible();
  });

  test('says when nothing matches', async () => {
    server.respond('get', '/waters', { waters: [] });
    searchFor('loch ness');
    expect(await screen.findByText('No US waters match')).toBeVisible();
  });

  test('falls back on recent waters without a connection', async () => {
    addRecentWater(createWater());
    server.dropConnection('get', '/waters');
    searchFor('fork');
    expect(await screen.findByText('Lake Fork Reservoir')).toBeVisible();
  });
});

describe('near me', () => {
  test('is hidden once location is denied', async () => {
    setPermission(Location.PermissionStatus.DENIED);
    searchFor('');
    await waitFor(() => expect(screen.queryByRole('button', { name: 'Near me' })).toBeNull());
  });

  test('sends a rounded position', async () => {
    server.respond('get', '/waters', { waters: [createWater({ distanceKm: 10 })] });
    renderWithProviders(<SearchScreen isNearby />, { server });
    await screen.findByText('6.2 mi');
    expect(server.requests.find(({ path }) => path === '/waters')?.query).toMatchObject({
      lat: '32.81',
      lon: '-95.54',
    });
  });

  test('offers Settings when the user denies location', async () => {
    setPermission(Location.PermissionStatus.DENIED);
    renderWithProviders(<SearchScreen isNearby />, { server });
    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeVisible();
  });

  test('says when there is no fix', async () => {
    jest
      .mocked(Location.getCurrentPositionAsync)
      .mockRejectedValue(new Error('Location services are disabled'));
    renderWithProviders(<SearchScreen isNearby />, { server });
    expect(await screen.findByText("We couldn't find your position")).toBeVisible();
  });
});
