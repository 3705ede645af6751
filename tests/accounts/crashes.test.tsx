import * as Sentry from '@sentry/react-native';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { createCrashReporter } from '@/adapters/crashReporter';
import { App } from '@/app/App';
import { DealHero } from '@/components/deal/DealHero';
import { HARBORLINE, startPhone } from '@/tests/support/accounts';

const mockEnvelopes = [];

// The real SDK builds the events. Only its transport is replaced.
jest.mock('@sentry/react-native', () => {
  const sdk = jest.requireActual('@sentry/react-native');
  const transport = () => ({
    send: async (envelope) => mockEnvelopes.push(envelope) && {},
    flush: async () => true,
  });
  return { ...sdk, init: jest.fn((options) => sdk.init({ ...options, transport })) };
});
jest.mock('@/components/deal/DealHero', () => ({ DealHero: jest.fn() }));

const SEARCH_TEXT = 'marlowe str';

async function crashOnDealScreen(crashReporter) {
  jest.spyOn(console, 'error').mockReturnValue();
  const { device, runtime, server } = await startPhone();
  if (crashReporter) device.crashReporter = crashReporter;
  DealHero.mockImplementation(({ deal }) => {
    const url = `${server.url}/deals?search=${SEARCH_TEXT}&token=${HARBORLINE.accessToken}`;
    Sentry.addBreadcrumb({ message: url });
    Sentry.setUser({ email: HARBORLINE.user.email });
    throw new TypeError(
      `Cannot show ${JSON.stringify(deal)}\n    at ${deal.merchantName} (${url}:1:1)`,
    );
  });
  render(<App runtime={runtime} />);
  fireEvent.press(await screen.findByText('Marlowe Street Bakery'));
  await screen.findByText('Something went wrong');
  return device;
}

beforeEach(() => Sentry.init.mockClear());
afterAll(() => Sentry.close());

test('without a DSN, Sentry is not started', () => {
  createCrashReporter(undefined).reportError(new Error('unreported'));

  expect(Sentry.init).not.toHaveBeenCalled();
});

test('the error boundary offers a restart that returns to Cases', async () => {
  await crashOnDealScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Restart Tranche' }));

  expect(await screen.findByText('Marlowe Street Bakery')).toBeVisible();
});

test('a crash report made on a deal screen holds no merchant name, amount, address, search text or token', async () => {
  await crashOnDealScreen(createCrashReporter('http://key@127.0.0.1/1'));

  await waitFor(() => expect(JSON.stringify(mockEnvelopes)).toContain('"type":"TypeError"'));

  const report = JSON.stringify(mockEnvelopes);
  const { accessToken, refreshToken, user } = HARBORLINE;
  const privateTexts = [
    'Marlowe',
    '85000.00',
    user.email,
    '/deals',
    SEARCH_TEXT,
    accessToken,
    refreshToken,
  ];
  expect(privateTexts.filter((text) => report.includes(text))).toEqual([]);
});
