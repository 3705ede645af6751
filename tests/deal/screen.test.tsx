import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { openTab, pressButton } from '@/tests/support/actions';
import { OFFER, renderDeal } from '@/tests/support/deal';
import { Reply, withholdResponse } from '@/tests/support/fakeServer';
import { buildPage } from '@/tests/support/records';

describe.each([
  ['Analysis', 'No bank analysis yet'],
  ['Positions', 'No positions on file'],
  ['Documents', 'No documents yet'],
  ['Offers', 'No offers yet'],
  ['Activity', 'No activity yet'],
])('%s', (section, emptyTitle) => {
  const route = `GET /deals/deal-1/${section.toLowerCase()}`;

  test('shows a skeleton while it loads', async () => {
    await renderDeal(section, { routes: { [route]: withholdResponse } });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('says so when it is empty', async () => {
    await renderDeal(section);

    expect(await screen.findByText(emptyTitle)).toBeVisible();
  });

  test('offers a retry after a server error', async () => {
    await renderDeal(section, { routes: { [route]: new Reply(500, {}) } });

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeVisible();
  });

  test('says so when the server is unreachable and nothing is saved', async () => {
    await renderDeal(section, { isReachable: false });

    expect(await screen.findByText('No connection')).toBeVisible();
  });
});

test('the call button dials the merchant with the extension', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderDeal('Analysis', { deal: { merchantPhone: '+1 (212) 555-0134 ext. 12' } });

  await pressButton(/^Call/);

  expect(openUrl).toHaveBeenCalledWith('tel:+12125550134,12');
});

test('a viewer reads an offer and gets no control that writes', async () => {
  const routes = { 'GET /deals/deal-1/offers': buildPage([OFFER]) };
  await renderDeal('Offers', { routes, permissions: [] });

  expect(await screen.findByText('$540.00')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Change|New offer|Mark/ })).toBeNull();
});

test('a viewer gets no composer', async () => {
  await renderDeal('Activity', { permissions: [] });
  await screen.findByText('No activity yet');

  expect(screen.queryByLabelText('Comment or @mention')).toBeNull();
});

test('declining without a reason asks for one and sends nothing', async () => {
  const { server } = await renderDeal('Analysis');
  await pressButton(/Change status$/);
  fireEvent.press(screen.getByRole('radio', { name: 'Declined' }));

  await pressButton('Move to Declined');

  expect(await screen.findByText('Say why this deal is declined.')).toBeOnTheScreen();
  expect(server.getRequests('POST /deals/deal-1/status-changes')).toEqual([]);
});

test('the offer form refuses a factor above 2.00 and sends nothing', async () => {
  const { server } = await renderDeal('Offers');
  await pressButton('New offer');
  fireEvent.changeText(screen.getByLabelText('Factor rate'), '2.01');
  fireEvent.changeText(screen.getByLabelText('Term in banking days'), '120');

  await pressButton('Save draft');

  expect(await screen.findByText('Enter 1.00 to 2.00.')).toBeOnTheScreen();
  expect(server.getRequests('POST /deals/deal-1/offers')).toEqual([]);
});

test('a retry of a failed offer sends the same id', async () => {
  const route = 'POST /deals/deal-1/offers';
  const routes = { [route]: new Reply(500, {}), [`${route}/preview`]: OFFER };
  const { server } = await renderDeal('Offers', { routes });
  await pressButton('New offer');
  fireEvent.changeText(screen.getByLabelText('Factor rate'), '1.35');
  fireEvent.changeText(screen.getByLabelText('Term in banking days'), '150');
  await pressButton('Save draft');
  await screen.findByText('Something went wrong. Try again.');

  await pressButton('Save draft');

  await waitFor(() => expect(server.getRequests(route)).toHaveLength(2));
  const [first, second] = server.getRequests(route);
  expect(second.body.id).toBe(first.body.id);
});

test('a comment’s draft is still there after leaving the deal', async () => {
  await renderDeal('Activity');
  fireEvent.changeText(screen.getByLabelText('Comment or @mention'), 'Waiting on stips');
  await pressButton('Back');

  fireEvent.press(await screen.findByText('Marlowe Street Bakery'));
  await openTab('Activity');

  expect(await screen.findByDisplayValue('Waiting on stips')).toBeVisible();
});

test('the mention picker has the colleagues of every page', async () => {
  const colleague = { id: 'user-2', name: 'Zoe Park', email: 'zoe@example.com', role: 'sales' };
  const listUsers = ({ params }) =>
    params.has('cursor') ? buildPage([colleague]) : buildPage([], 'page-2');
  await renderDeal('Activity', { routes: { 'GET /users': listUsers } });

  fireEvent.changeText(screen.getByLabelText('Comment or @mention'), '@z');

  expect(await screen.findByRole('button', { name: 'Mention Zoe Park' })).toBeVisible();
});
