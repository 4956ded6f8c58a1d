import { expect } from '@playwright/test';
import ICAL from 'ical.js';
import { getRadio, getText } from '../support/controls';
import { createEvent, sendRsvp } from '../support/factories';
import { downloadFile } from '../support/files';
import { test } from '../support/fixtures';
import { openCommunityTab, openItem, signIn } from '../support/navigation';

test('acceptance 7: a full event refuses Going and keeps the earlier RSVP', async ({
  page,
  organizer,
  community,
  member,
}) => {
  const event = await createEvent(organizer, community, { capacity: 1 });
  await sendRsvp(organizer, event, 'going');
  await sendRsvp(member, event, 'maybe');
  await signIn(page, member);
  await openItem(page, event.title);

  await getRadio(page, 'Going 1').click();

  await expect(getText(page, 'Not sent: Event is full')).toBeVisible();
  await expect(getRadio(page, 'Maybe 1')).toBeChecked();
  await expect(getRadio(page, 'Going 1')).not.toBeChecked();
});

test('acceptance 8: "Add to my calendar" shares an .ics file with the start time', async ({
  page,
  organizer,
  community,
  member,
}) => {
  const event = await createEvent(organizer, community, {
    startsAt: '2099-07-14T18:30:00-04:00',
    endsAt: '2099-07-14T20:00:00-04:00',
  });
  await signIn(page, member);
  await openCommunityTab(page, 'Calendar');
  await getRadio(page, 'List').click();
  await openItem(page, event.title);

  const { name, buffer } = await downloadFile(page, 'Add to my calendar');

  const calendar = ICAL.Component.fromString(buffer.toString());
  const startTimes = calendar
    .getAllSubcomponents('vevent')
    .map((component) => new ICAL.Event(component).startDate.toString());
  expect(name).toBe('General meeting.ics');
  expect(startTimes).toEqual(['2099-07-14T22:30:00Z']);
});
