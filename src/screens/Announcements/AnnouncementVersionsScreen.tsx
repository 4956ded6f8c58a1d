import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useListAnnouncementVersionsInfiniteQuery } from '../../api/announcements';
import { flattenPages } from '../../api/paging';
import type { AnnouncementVersionResponse, Language } from '../../api/schema';
import { Badge } from '../../components/graphics/Badge';
import { Icon } from '../../components/graphics/Icon';
import { ImageGrid } from '../../components/images/ImageGrid';
import { ChipRow } from '../../components/inputs/ChipRow';
import { Card } from '../../components/layout/Card';
import { Column, Row, SpreadRow } from '../../components/layout/Flex';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { PagedList } from '../../components/states/PagedList';
import { Caption } from '../../components/text/AppText';
import { FormattedText } from '../../components/text/FormattedText';
import { UserText } from '../../components/text/UserText';
import type { ScreenProps } from '../../constants/routes';
import { formatDateTime } from '../../i18n/formatDates';
import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n/languages';

function VersionCard({ version }: { version: AnnouncementVersionResponse }) {
  const { t, i18n } = useTranslation();
  const languages = LANGUAGES.filter((code) => code in version.translations);
  const [language, setLanguage] = useState(
    languages.find((code) => code === i18n.language) ?? null,
  );
  const { title, body } = (language && version.translations[language]) ?? version;
  return (
    <Card gap={8}>
      <SpreadRow>
        {version.isCurrent ? (
          <Badge tone="blue" icon="bullhorn-outline" label={t('announcements.currentVersion')} />
        ) : (
          <Badge tone="neutral" icon="history" label={t('announcements.earlierVersion')} />
        )}
        <Caption>{formatDateTime(version.publishedAt)}</Caption>
      </SpreadRow>
      {languages.length > 0 && (
        <ChipRow<Language | null>
          isInset
          choices={[
            { value: null, label: t('translations.original') },
            ...languages.map((code) => ({ value: code, label: LANGUAGE_NAMES[code] })),
          ]}
          value={language}
          onChange={setLanguage}
        />
      )}
      <UserText variant="title">{title}</UserText>
      <FormattedText format={version.textFormat} selectable>
        {body}
      </FormattedText>
      <ImageGrid images={version.images} />
      {version.attachmentNames.map((name, index) => (
        <Row key={index} gap={6}>
          <Icon name="paperclip" color="neutral" size={18} />
          <Column fill>
            <Caption>{name}</Caption>
          </Column>
        </Row>
      ))}
      {version.isAcknowledgedByViewer && (
        <Row>
          <Badge tone="green" icon="check" label={t('announcements.confirmedVersion')} />
        </Row>
      )}
    </Card>
  );
}

export function AnnouncementVersionsScreen({ route }: ScreenProps<'AnnouncementVersions'>) {
  const { t } = useTranslation();
  const query = useListAnnouncementVersionsInfiniteQuery(route.params.announcementId);
  return (
    <Screen header={<Header title={t('announcements.versions')} />}>
      <PagedList
        layout="cards"
        query={query}
        items={flattenPages(query.currentData)}
        getKey={({ version }) => String(version)}
        renderItem={(version) => <VersionCard key={version.version} version={version} />}
        empty={null}
      />
    </Screen>
  );
}
