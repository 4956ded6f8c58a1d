import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEnterPapersMutation } from '../../../api/elections';
import type { PaperCountDetail, PollDetail } from '../../../api/schema';
import { Button } from '../../../components/buttons/Button';
import { Row } from '../../../components/layout/Flex';
import { AppText } from '../../../components/text/AppText';
import { useSession } from '../../../context/SessionContext';
import { type AsyncAction, useAction } from '../../../hooks/useAction';
import { buildAnswer } from '../answers';
import { EMPTY_DRAFT } from '../ballots/ballotDraft';
import { getKindDefinition } from '../kinds';
import { CountLayout } from './CountLayout';
import { PaperList } from './PaperList';
import { countPapers, type PaperCountProps, type Papers } from './papers';

type NextPaperProps = { poll: PollDetail; papers: Papers; save: AsyncAction<[Papers]> };

function NextPaper({ poll, papers, save }: NextPaperProps) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const { answer, errorMessage } = buildAnswer(poll, draft);
  const { ballot } = getKindDefinition(poll.kind);
  const { answers = [], spoiledCount } = papers;

  return (
    <>
      <AppText variant="title">{t('paperCount.paper', { number: answers.length + 1 })}</AppText>
      <ballot.Fields
        poll={poll}
        draft={draft}
        onChange={(changes) => setDraft({ ...draft, ...changes })}
      />
      {errorMessage && (
        <AppText variant="captionStrong" color="amber" align="center">
          {errorMessage}
        </AppText>
      )}
      <Row wrap gap={8}>
        <Button
          fill
          variant="tonal"
          label={t('paperCount.addSpoiled')}
          onPress={() => save.run({ answers, spoiledCount: spoiledCount + 1 })}
        />
        <Button
          fill
          label={t('paperCount.addPaper')}
          isDisabled={!answer}
          isBusy={save.isBusy}
          onPress={() => answer && save.run({ answers: [...answers, answer], spoiledCount })}
        />
      </Row>
    </>
  );
}

/** Returns a version that only this teller's saves change, and another teller's do not. */
function useOwnVersion({ version, enteredBy }: PaperCountDetail): number {
  const { profile } = useSession();
  const [ownVersion, setOwnVersion] = useState(version);
  if (enteredBy?.id === profile?.id && version !== ownVersion) setOwnVersion(version);
  return ownVersion;
}

/** Saves each paper on the server at once, because the phone must not store anonymous answers. */
export function AnswersEntry({ poll, count }: PaperCountProps) {
  const { t } = useTranslation();
  const { papers, version } = count;
  const ownVersion = useOwnVersion(count);
  const [enterPapers] = useEnterPapersMutation();
  const enteredCount = countPapers(papers);
  const hasPapersLeft = enteredCount < poll.issuedPaperCount;
  const target = { pollId: poll.id, expectedVersion: version };
  const save = useAction((newPapers: Papers) =>
    enterPapers({ ...target, papers: newPapers, isComplete: false }).unwrap(),
  );
  const finish = useAction(() => enterPapers({ ...target, papers, isComplete: true }).unwrap());

  return (
    <CountLayout
      poll={poll}
      papers={papers}
      footer={
        <Button
          variant={hasPapersLeft ? 'tonal' : 'filled'}
          label={t('paperCount.finish')}
          isBusy={finish.isBusy}
          onPress={finish.run}
        />
      }
    >
      {/* The key clears a saved paper even if the response was lost, so it is not added twice. */}
      {hasPapersLeft && <NextPaper key={ownVersion} poll={poll} papers={papers} save={save} />}
      <PaperList poll={poll} papers={papers} onChange={save.run} />
    </CountLayout>
  );
}
