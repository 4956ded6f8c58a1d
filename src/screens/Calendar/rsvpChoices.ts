export const RSVP_CHOICES = [
  { answer: 'going', countField: 'goingCount', icon: 'check-circle-outline', tone: 'green' },
  { answer: 'maybe', countField: 'maybeCount', icon: 'help-circle-outline', tone: 'amber' },
  { answer: 'no', countField: 'noCount', icon: 'close-circle-outline', tone: 'red' },
] as const;
