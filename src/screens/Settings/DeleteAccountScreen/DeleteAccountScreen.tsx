import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreviewDeletionQuery, useRequestDeletionMutation } from '../../../api/account';
import type { Succession, UserSummary } from '../../../api/schema';
import { Button } from '../../../components/buttons/Button';
import { IconTile } from '../../../components/graphics/Tile';
import { Card } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Flex';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { FallbackScreen } from '../../../components/states/QueryFallback';
import { AppText } from '../../../components/text/AppText';
import type { TonedIcon } from '../../../constants/icons';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';
import { useAppDispatch } from '../../../hooks/useStore';
import { signedOut } from '../../../reducers/session';
import { getFailureCode } from '../../../utils/errors';
import { showErrorToast, showSuccessToast } from '../../../utils/feedback';
import { SuccessionField } from './SuccessionField';

function ConsequenceCard({
  icon,
  tone,
  title,
  message,
}: TonedIcon & { title: string; message: string }) {
  return (
    <Card>
      <Row>
        <IconTile icon={icon} tone={tone} />
        <AppText variant="title" fill>
          {title}
        </AppText>
      </Row>
      <AppText color="neutral">{message}</AppText>
    </Card>
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const query = usePreviewDeletionQuery();
  const [requestDeletion] = useRequestDeletionMutation();
  const [successors, setSuccessors] = useState<Record<string, UserSummary>>({});
  const confirmLabel = t('deletion.submit');
  const successions = query.currentData?.successions ?? [];
  const lastMemberWarnings = successions
    .filter(({ defaultSuccessor }) => defaultSuccessor === null)
    .map(({ communityName }) => t('deletion.lastMember', { name: communityName }));
  const message = [t('deletion.confirmMessage'), ...lastMemberWarnings].join('\n\n');

  function getSuccessor({ communityId, defaultSuccessor }: Succession): UserSummary | null {
    return successors[communityId] ?? defaultSuccessor;
  }

  async function deleteAccount() {
    // A default is sent too, so that the server cannot replace the successor who is shown.
    const successorIds: Record<string, string> = {};
    for (const succession of successions) {
      const successor = getSuccessor(succession);
      if (successor) successorIds[succession.communityId] = successor.id;
    }
    try {
      await requestDeletion({ successorIds }).unwrap();
    } catch (error) {
      if (getFailureCode(error) !== 'invalid_input') throw error;
      setSuccessors({});
      return showErrorToast(t('deletion.successorLeft'));
    }
    dispatch(signedOut());
    showSuccessToast(t('deletion.done'));
  }

  const deletion = useConfirmedAction(
    { title: t('deletion.confirmTitle'), message, confirmLabel },
    deleteAccount,
  );

  if (!query.currentData) {
    return <FallbackScreen title={t('deletion.title')} query={query} skeleton="cards" />;
  }
  return (
    <Screen
      header={<Header title={t('deletion.title')} />}
      footer={
        <Button
          variant="danger"
          label={confirmLabel}
          isBusy={deletion.isBusy}
          onPress={deletion.run}
        />
      }
    >
      <ScrollBody onRefresh={query.refetch}>
        <ConsequenceCard
          icon="trash-can-outline"
          tone="red"
          title={t('deletion.goesTitle')}
          message={t('deletion.goes')}
        />
        <ConsequenceCard
          icon="archive-outline"
          tone="blue"
          title={t('deletion.staysTitle')}
          message={t('deletion.stays')}
        />
        {successions.map((succession) => (
          <SuccessionField
            key={succession.communityId}
            succession={succession}
            successor={getSuccessor(succession)}
            onChange={(user) => setSuccessors({ ...successors, [succession.communityId]: user })}
          />
        ))}
      </ScrollBody>
    </Screen>
  );
}
