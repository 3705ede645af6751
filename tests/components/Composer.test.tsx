import { fireEvent, screen } from '@testing-library/react-native';

import { AppText } from '@/components/common/AppText';
import { waitForQueries } from '@/tests/support/accounts';
import { openChat } from '@/tests/support/assistant';
import { renderDeal } from '@/tests/support/deal';
import { openThread } from '@/tests/support/inbox';
import { buildPage } from '@/tests/support/records';

// Every row shows its text through AppText, so the calls count row renders.
jest.mock('@/components/common/AppText', () => ({
  AppText: jest.fn(jest.requireActual('@/components/common/AppText').AppText),
}));

const COMMENT = {
  id: 'comment-1',
  type: 'comment',
  actorName: 'Marcus Obi',
  body: 'Statements look clean.',
  createdAt: '2027-01-05T15:00:00Z',
};

const openActivity = () =>
  renderDeal('Activity', { routes: { 'GET /deals/deal-1/activity': buildPage([COMMENT]) } });

const countRenders = (text) =>
  AppText.mock.calls.filter(([{ children }]) => [children].flat().includes(text)).length;

test.each([
  { label: 'Write a reply', openScreen: openThread, rowText: 'Can we close?' },
  { label: 'Comment or @mention', openScreen: openActivity, rowText: COMMENT.body },
  { label: 'Ask a follow-up', openScreen: openChat, rowText: 'Pipeline' },
])('typing in "$label" renders no row', async ({ label, openScreen, rowText }) => {
  const app = await openScreen();
  await screen.findByText(rowText);
  await waitForQueries(app);
  const initialRenderCount = countRenders(rowText);

  for (const text of ['O', 'OK', 'OK @', '']) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    fireEvent(screen.getByLabelText(label), 'selectionChange', {
      nativeEvent: { selection: { start: text.length, end: text.length } },
    });
  }

  expect(initialRenderCount).toBeGreaterThan(0);
  expect(countRenders(rowText)).toBe(initialRenderCount);
});
