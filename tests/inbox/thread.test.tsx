import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { Reply } from '@/tests/support/fakeServer';
import { openThread } from '@/tests/support/inbox';
import { buildSession } from '@/tests/support/records';

test('quoted history is collapsed until it is tapped', async () => {
  await openThread({ quotedText: '> Approved last week' });
  expect(screen.queryByText('Approved last week')).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Show quoted history' }));

  expect(screen.getByText('Approved last week')).toBeVisible();
});

test('the composer shows the recipients and the quoted history', async () => {
  await openThread({ newText: 'Hello' });

  fireEvent.press(await screen.findByText('To Priya Nair and 1 other'));

  expect(await screen.findByText('tom@summit.example')).toBeOnTheScreen();
  expect(screen.getByText(/Priya wrote:\sCan we close\?/)).toBeOnTheScreen();
});

test('a failed send keeps the draft', async () => {
  await openThread({}, { 'POST /inbox/threads/thread-1/replies': new Reply(500, {}) });
  fireEvent.changeText(screen.getByLabelText('Write a reply'), 'Approved.');

  fireEvent.press(screen.getByRole('button', { name: 'Send' }));

  await screen.findByText('Something went wrong. Try again.');
  expect(screen.getByLabelText('Write a reply')).toHaveDisplayValue('Approved.');
});

test('a failed reply names who it missed, and can be sent again', async () => {
  const failure = { deliveryStatus: 'failed', failedAddresses: ['tom@summit.example'] };
  const route = 'POST /inbox/messages/message-1/resend';
  const { server } = await openThread({ direction: 'out', ...failure }, { [route]: {} });
  expect(screen.getByText(/Not delivered to tom@summit\.example/)).toBeVisible();

  fireEvent.press(screen.getByRole('button', { name: 'Send again' }));

  await waitFor(() => expect(server.getRequests(route)).toHaveLength(1));
});

test('a viewer can read a thread, but not answer, link or mark it', async () => {
  const { server } = await openThread({}, {}, buildSession({ role: 'viewer', permissions: [] }));

  expect(screen.getByText('Can we close?')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Send|Link to a deal|Mark as unread/ })).toBeNull();
  expect(server.getRequests('PATCH /inbox/threads/thread-1')).toEqual([]);
});

test('a link in plain text opens without the sentence’s full stop', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openThread({ newText: 'Files at https://files.example/a?b=1.' });

  fireEvent.press(screen.getByRole('link'));

  expect(openUrl).toHaveBeenLastCalledWith('https://files.example/a?b=1');
});

test('a wide table goes to the web view with its text escaped', async () => {
  await openThread({ html: '<table><tr><td>A</td><td>B</td><td>&lt;img&gt;</td></tr></table>' });

  expect(screen.UNSAFE_getByType('iframe').props.srcDoc).toContain('>&lt;img&gt;</td>');
});

test('a narrow table is drawn natively', async () => {
  await openThread({ html: '<table><tr><td>Factor</td><td><b>1.35</b></td></tr></table>' });

  expect(screen.getByText('1.35')).toBeVisible();
});
