import { test } from '@playwright/test';
import type { PageVoter } from '../../src/api/schema';
import { getButton, pressButton } from '../support/controls';
import { createPoll } from '../support/factories';
import { openCommunityTab } from '../support/navigation';
import {
  COMMUNITY_NAME,
  FIRST_MEMBER_NAME,
  getItem,
  ORGANIZER_EMAIL,
  signInMember,
} from './dataset';
import { timeCachedClick, timeClick } from './measurements';

test('ranked ballot of 30 options', async ({ page }) => {
  const { user, community } = await signInMember(page, ORGANIZER_EMAIL);
  await createPoll(user, community, {
    question: 'Who should chair?',
    config: { kind: 'ranked', seatCount: 1 },
    options: Array.from({ length: 30 }, (_, index) => ({ label: `Candidate ${index + 10}` })),
  });
  const findPoll = async () => getItem(page, 'Who should chair?');

  await timeClick('Ranked ballot of 30 options', await findPoll(), 'Candidate 39');
  await timeClick('Ranking an option', getButton(page, 'Candidate 39'), 'Your ranking');
  await timeCachedClick('Ranked ballot of 30 options', page, findPoll, 'Candidate 39');
});

test('paper ballots', async ({ page }) => {
  const { user, api, community } = await signInMember(page, ORGANIZER_EMAIL);
  const { id, question } = await createPoll(user, community, {
    paperBallots: true,
    liveResults: false,
  });
  const voters = await api.get<PageVoter>(`/polls/${id}/voters`);
  await api.post(`/polls/${id}/voters/${voters.items[0]?.id}/paper-ballot`);
  await openCommunityTab(page, 'Polls', COMMUNITY_NAME);
  await getItem(page, question).click();

  await timeClick('Voter list', getItem(page, 'handed out'), FIRST_MEMBER_NAME);
  await pressButton(page, 'Back');
  await api.post(`/polls/${id}/close`);
  await timeClick('Paper count', getButton(page, 'Count the papers'), 'Spoiled papers');
});
