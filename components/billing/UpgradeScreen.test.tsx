import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { ToastHost } from '@/components/ui/Toast';
import type { Billing } from '@/services/adapters/Billing';
import type { Receipt } from '@/services/api/schema';
import { createTestBilling } from '@/test/createTestBilling';
import { setUpFakeServer } from '@/test/fakeServer';
import { renderWithProviders } from '@/test/render';
import { freeUser, lapsedUser, proUser, signInAs } from '@/test/session';

import { ReceiptSync } from './ReceiptSync';
import { UpgradeScreen } from './UpgradeScreen';

const server = setUpFakeServer();
const receipt: Receipt = { store: 'appStore', token: 'signed-transaction' };
const purchaseSuccessfully: Billing['purchaseSubscription'] = () =>
  Promise.resolve({ outcome: 'purchased', receipt });
const findSubscription: Billing['getStatus'] = () => Promise.resolve({ isSubscribed: true, receipt });
const failInStore = () => Promise.reject(new Error('Store failure'));

function renderUpgrade(overrides: Partial<Billing> = {}) {
  renderWithProviders(
    <>
      <UpgradeScreen />
      <ReceiptSync />
      <ToastHost />
    </>,
    { server, adapters: { billing: createTestBilling(overrides) } },
  );
}

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

const startPurchase = () => pressButton(/a year/);
const findActiveHeadline = () => screen.findByText(/You're all set/);

test('a guest is asked to sign in before paying', async () => {
  renderUpgrade();

  await screen.findByText('$29.99');

  expect(screen.getByRole('button', { name: 'Sign in to start Pro' })).toBeOnTheScreen();
});

test("a lapsed user is offered renewal at the store's price", async () => {
  signInAs(lapsedUser);
  renderUpgrade({ getPrice: () => Promise.resolve('CA$39.99') });

  expect(await screen.findByRole('button', { name: 'Renew Pro · CA$39.99 a year' })).toBeEnabled();
});

describe('a free user', () => {
  beforeEach(() => {
    signInAs(freeUser);
    server.respond('post', '/billing/receipts', proUser);
  });

  test('gets Pro once the server verifies the purchase', async () => {
    renderUpgrade({ purchaseSubscription: purchaseSuccessfully });

    await startPurchase();

    await findActiveHeadline();
    expect(server.requests.map((request) => request.body)).toEqual([receipt]);
  });

  test('buys under their own account id', async () => {
    const purchaseSubscription = jest.fn(purchaseSuccessfully);
    renderUpgrade({ purchaseSubscription });

    await startPurchase();

    await findActiveHeadline();
    expect(purchaseSubscription).toHaveBeenCalledWith(freeUser.id);
  });

  test('sees no error after cancelling', async () => {
    renderUpgrade();

    await startPurchase();

    await waitFor(() => expect(screen.getByRole('button', { name: /a year/ })).toBeEnabled());
    expect(screen.queryByText(/couldn't/)).toBeNull();
  });

  test('is told that a pending payment awaits approval', async () => {
    renderUpgrade({ purchaseSubscription: () => Promise.resolve({ outcome: 'pending' }) });

    await startPurchase();

    expect(await screen.findByText(/waiting for approval/)).toBeOnTheScreen();
  });

  test('is told when the store fails', async () => {
    renderUpgrade({ purchaseSubscription: failInStore });

    await startPurchase();

    expect(await screen.findByText(/store couldn't complete the purchase/)).toBeOnTheScreen();
  });

  test('cannot buy without a price', async () => {
    renderUpgrade({ getPrice: failInStore });

    await screen.findByText("The store didn't send the price.");

    expect(screen.getByRole('button', { name: 'Start Pro' })).toBeDisabled();
  });

  test('confirms, without paying again, a purchase that never reached the server', async () => {
    server.dropConnection('post', '/billing/receipts');
    renderUpgrade({ purchaseSubscription: purchaseSuccessfully, restorePurchases: findSubscription });
    await startPurchase();
    await screen.findByText(/You've paid/);

    server.respond('post', '/billing/receipts', proUser);
    await pressButton('Confirm purchase');

    expect(await findActiveHeadline()).toBeOnTheScreen();
  });

  test('is told when there is nothing to restore', async () => {
    renderUpgrade();

    await pressButton('Restore purchase');

    expect(await screen.findByText(/no active Pro subscription/)).toBeOnTheScreen();
  });

  test("is told why the server refused to restore another account's subscription", async () => {
    server.fail('post', '/billing/receipts', {
      status: 409,
      code: 'conflict',
      detail: 'Another account has it.',
    });
    renderUpgrade({ restorePurchases: findSubscription });

    await pressButton('Restore purchase');

    expect(await screen.findByText('Another account has it.')).toBeOnTheScreen();
  });

  test('gets Pro without a tap when the phone already holds a receipt', async () => {
    renderUpgrade({ getStatus: findSubscription });

    expect(await findActiveHeadline()).toBeOnTheScreen();
  });
});
