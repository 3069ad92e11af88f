import { act, fireEvent, screen } from '@testing-library/react-native';

import { BRANCH, buildBranch, buildReview } from '../../../../test/builders';
import { renderScreen } from '../../../../test/renderScreen';
import { ReviewsScreen } from '.';

const PENDING_REVIEWS = [buildReview({ staffName: 'Sari' }), buildReview({ staffName: 'Wati' })];
const DISCARDED_REVIEW = buildReview({ staffName: 'Tono', status: 'discarded' });

function renderReviews(reviews = [...PENDING_REVIEWS, DISCARDED_REVIEW]) {
  return renderScreen(ReviewsScreen, { records: { reviews } });
}

test('says when there is nothing to review', async () => {
  await renderReviews([DISCARDED_REVIEW]);

  expect(screen.getByText('Nothing to review')).toBeOnTheScreen();
});

test('totals only the sales that await review', async () => {
  await renderReviews();

  expect(screen.getByText('Rp100.000')).toBeOnTheScreen();
});

test('lists resolved reviews separately', async () => {
  await renderReviews();

  fireEvent.press(screen.getByRole('radio', { name: 'Resolved' }));

  expect(screen.getByText(/Tono/)).toBeOnTheScreen();
  expect(screen.queryByText(/Wati/)).not.toBeOnTheScreen();
});

test("names the zone of only another branch's time", async () => {
  const denpasar = buildBranch({ name: 'Denpasar', code: 'B2', timeZone: 'Asia/Makassar' });
  const reviews = [BRANCH, denpasar].map(({ id }) =>
    buildReview({ branchId: id, createdAt: '2027-01-04T16:30:00Z' }),
  );

  await renderScreen(ReviewsScreen, {
    records: { branches: [BRANCH, denpasar], reviews },
    prepare: ({ runtime }) => runtime.sessionActions.selectBranch(BRANCH.id),
  });

  expect(screen.getByText(/00:30 WITA/)).toBeOnTheScreen();
  expect(screen.getByText(/23:30(?! WI)/)).toBeOnTheScreen();
});

test('opens a review', async () => {
  const { getCurrentRoute } = await renderReviews();

  fireEvent.press(screen.getByText(/Wati/));

  expect(getCurrentRoute()).toMatchObject({
    name: 'ReviewDetail',
    params: { reviewId: PENDING_REVIEWS[1].id },
  });
});

test("shows a cause in the reader's language, also offline", async () => {
  const cause = { en: 'This shift is already closed.', id: 'Shift ini sudah ditutup.' };
  const { runtime, goOffline } = await renderReviews([buildReview({ cause })]);
  await goOffline();

  await act(async () => runtime.preferencesStore.setState({ language: 'id' }));

  expect(screen.getByText(/Shift ini sudah ditutup/)).toBeOnTheScreen();
});
