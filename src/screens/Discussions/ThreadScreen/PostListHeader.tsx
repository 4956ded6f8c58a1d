import { useTranslation } from 'react-i18next';
import type { ThreadDetail } from '../../../api/schema';
import { Button } from '../../../components/buttons/Button';
import { IconButton } from '../../../components/buttons/IconButton';
import { IconTile } from '../../../components/graphics/Tile';
import { RowGroup } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Flex';
import { ListRow } from '../../../components/layout/ListRow';
import { useAction } from '../../../hooks/useAction';
import { useOpenContent } from '../../../hooks/useOpenContent';
import { formatThreadTitle } from '../../../i18n/formatNames';
import { SUBJECT_ICONS } from '../subjectIcons';

export function SubjectLink({ thread }: { thread: ThreadDetail }) {
  const { t } = useTranslation();
  const openContent = useOpenContent();
  const { subjectType, subjectId, title } = thread;
  if (subjectType === 'general' || subjectId === null) return null;
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile {...SUBJECT_ICONS[subjectType]} />}
        title={formatThreadTitle(title)}
        subtitle={t(`contentTypes.${subjectType}`)}
        onPress={() => openContent(subjectType, subjectId)}
      />
    </RowGroup>
  );
}

type EarlierPostButtonsProps = { onLoadEarlier(): Promise<void>; onShowFromStart(): void };

export function EarlierPostButtons({ onLoadEarlier, onShowFromStart }: EarlierPostButtonsProps) {
  const { t } = useTranslation();
  const showEarlier = useAction(onLoadEarlier);
  return (
    <Row gap={4}>
      <Button
        fill
        isCompact
        variant="tonal"
        icon="arrow-up"
        label={t('discussions.showEarlier')}
        isBusy={showEarlier.isBusy}
        onPress={showEarlier.run}
      />
      <IconButton
        icon="arrow-collapse-up"
        color="primary"
        background="primaryContainer"
        label={t('discussions.showFromStart')}
        onPress={onShowFromStart}
      />
    </Row>
  );
}
