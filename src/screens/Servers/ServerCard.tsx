import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/graphics/Icon';
import { IconTile } from '../../components/graphics/Tile';
import { Card } from '../../components/layout/Card';
import { Column, Row } from '../../components/layout/Flex';
import { AppText, Caption } from '../../components/text/AppText';
import { isolateDirection } from '../../utils/text';
import { formatWrappableHost } from '../../utils/urls';

type ServerCardProps = { apiUrl: string; name: string | undefined; onPress?(): void };

export function ServerCard({ apiUrl, name, onPress }: ServerCardProps) {
  const { t } = useTranslation();
  const { host, hostname } = new URL(apiUrl);
  return (
    <Card onPress={onPress}>
      <Row>
        <IconTile icon="dns-outline" tone="primary" />
        <Column gap={1} fill>
          {/* Never truncated: the end of a host decides whose it is. */}
          <AppText variant="label">{formatWrappableHost(host)}</AppText>
          {name !== undefined && name !== hostname && (
            <Caption numberOfLines={3}>
              {t('servers.runBy', { name: isolateDirection(name) })}
            </Caption>
          )}
        </Column>
        {onPress && <Icon name="chevron-right" color="neutral" />}
      </Row>
    </Card>
  );
}
