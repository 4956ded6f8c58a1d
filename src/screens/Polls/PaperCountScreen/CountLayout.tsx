import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PollDetail } from '../../../api/schema';
import { ProgressBar } from '../../../components/graphics/ProgressBar';
import { Card } from '../../../components/layout/Card';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Caption } from '../../../components/text/AppText';
import { UserText } from '../../../components/text/UserText';
import { getShare } from '../../../utils/numbers';
import { countPapers, type Papers } from './papers';

type CountLayoutProps = PropsWithChildren<{ poll: PollDetail; papers: Papers; footer: ReactNode }>;

export function CountLayout({ poll, papers, footer, children }: CountLayoutProps) {
  const { t } = useTranslation();
  const enteredCount = countPapers(papers);
  const issuedCount = poll.issuedPaperCount;
  return (
    <Screen header={<Header title={t('paperCount.title')} />} footer={footer}>
      <ScrollBody>
        <Card>
          <UserText variant="title">{poll.question}</UserText>
          <ProgressBar
            share={Math.min(1, getShare(enteredCount, issuedCount))}
            color={enteredCount > issuedCount ? 'red' : 'plum'}
          />
          <Caption>{t('paperCount.progress', { enteredCount, issuedCount })}</Caption>
        </Card>
        {children}
      </ScrollBody>
    </Screen>
  );
}
