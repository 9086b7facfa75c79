import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Sharing } from '@/services/adapters/sharing';
import { setUpFakeServer } from '@/test/fakeServer';
import { createTrip } from '@/test/logbookRecords';
import { renderWithProviders } from '@/test/render';
import { lapsedUser, signInAs } from '@/test/session';

import { ExportLogbookButton } from './ExportLogbookButton';

const server = setUpFakeServer();

test('a lapsed user exports every page of trips', async () => {
  signInAs(lapsedUser);
  server.respond('get', '/trips', ({ query }) =>
    query.cursor
      ? { trips: [createTrip({ notes: 'Second page', start: '2026-04-05T10:40:00Z' })], nextCursor: null }
      : { trips: [createTrip({ notes: 'First page' })], nextCursor: 'next' },
  );
  const shareFile = jest.fn<Promise<void>, Parameters<Sharing['shareFile']>>();
  renderWithProviders(<ExportLogbookButton />, {
    server,
    adapters: { sharing: { shareFile, shareLink: jest.fn() } },
  });

  fireEvent.press(screen.getByRole('button'));

  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  expect(shareFile.mock.lastCall?.[0].content).toMatch(/First page[^]*Second page/);
});
