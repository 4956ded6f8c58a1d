import { captureScreens } from './captureScreens';

const CLOSED_POLLS = {
  motion: 'Adopt the new bylaws?',
  ranked: 'What is our main demand',
  approval: 'Who should speak for us?',
  scoring: 'Score the three internet offers',
  likert: 'Repairs are done in a reasonable time',
  date: 'Potluck dinner date',
  budget: 'How should we split',
  feedback: 'Changes to the laundry room',
  'open-text': 'What would make meetings easier',
  estimate: 'How long did your last repair take?',
  cancelled: 'Rent a bus',
  upcoming: 'Elect our next treasurer',
};

const OPEN_POLLS = {
  motion: 'Withhold rent until',
  'single-choice': 'Where should we meet the landlord?',
  'multiple-choice': 'Which two workshops',
  scoring: 'Rate the building',
  likert: 'I feel safe in the building',
  budget: 'How should we spend the courtyard',
  feedback: 'Ideas for the community room',
  'open-text': 'What should we ask the city inspector?',
  estimate: 'What monthly dues feel fair?',
};

captureScreens(
  'poll results',
  async ({
    t,
    signIn,
    openCommunity,
    pressControl,
    pressExactButton,
    fillField,
    captureScreen,
    goBack,
  }) => {
    await signIn('dana');
    await openCommunity('polls');
    await captureScreen('poll-list');
    await pressExactButton(t('search.title'));
    for (const [name, question] of Object.entries(CLOSED_POLLS)) {
      await fillField(t('search.title'), question);
      await pressControl(question);
      await captureScreen(`result-${name}`);
      await goBack();
    }

    await fillField(t('search.title'), CLOSED_POLLS.feedback);
    await pressControl(CLOSED_POLLS.feedback);
    await pressControl(t('results.commentCount', { count: 1 }));
    await captureScreen('result-comments');
    await goBack();
    await pressControl(t('results.votes'));
    await captureScreen('result-votes');
    await goBack();
    await pressControl(t('results.addOutcome'));
    await captureScreen('result-outcome-editor');
  },
);

captureScreens(
  'poll ballots',
  async ({
    t,
    signIn,
    openCommunity,
    pressControl,
    pressExactButton,
    fillField,
    captureScreen,
    goBack,
  }) => {
    await signIn('maria');
    await pressControl('Which repair comes first?');
    await pressControl('Boiler');
    await pressControl('Front door lock');
    await captureScreen('ballot-ranked');
    await goBack();
    await captureScreen('ballot-leave');
    await pressControl(t('ballots.leave'));
    await pressControl('Spring fair date');
    await pressControl(t('ballots.choices.maybe'), 'radio');
    await captureScreen('ballot-date');
    await goBack();

    await openCommunity('polls');
    await pressExactButton(t('search.title'));
    for (const [name, question] of Object.entries(OPEN_POLLS)) {
      await fillField(t('search.title'), question);
      await pressControl(question);
      if (name === 'motion' || name === 'single-choice') await captureScreen(`poll-voted-${name}`);
      await pressControl(t('ballots.change'));
      await captureScreen(`ballot-${name}`);
      await goBack();
    }
  },
);

captureScreens(
  'poll editor',
  async ({
    t,
    signIn,
    openCommunity,
    pressControl,
    pressExactButton,
    fillField,
    captureScreen,
    goBack,
  }) => {
    await signIn('dana');
    await openCommunity('polls');
    await pressControl(t('polls.new'));
    for (const kind of ['budget', 'date', 'yes_no_abstain'] as const) {
      await pressControl(t(`pollKinds.${kind}.hint`), 'radio');
      await fillField(t('pollEditor.question'), 'What do we do next?');
      if (kind !== 'yes_no_abstain') await captureScreen(`poll-editor-${kind}`);
      await goBack();
    }
    await captureScreen('poll-editor-kinds');
    await pressExactButton(t('common.next'));
    await pressExactButton(t('common.next'));
    await pressControl(t('pollEditor.anonymous'), 'switch');
    await captureScreen('poll-editor-rules');
  },
);
