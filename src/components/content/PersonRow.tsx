import type { ComponentProps, PropsWithChildren } from 'react';
import { formatUserName, type NamedUser } from '../../i18n/formatNames';
import { Avatar, type AvatarUser } from '../graphics/Avatar';
import { Column, Row } from '../layout/Flex';
import { ListRow } from '../layout/ListRow';
import { AppText, Caption } from '../text/AppText';

type Person = (NamedUser & AvatarUser) | null;
type PersonRowProps = Omit<ComponentProps<typeof ListRow>, 'title'> & { user: Person };

export function PersonRow({ user, ...rowProps }: PersonRowProps) {
  return <ListRow title={formatUserName(user)} leading={<Avatar user={user} />} {...rowProps} />;
}

type BylineProps = PropsWithChildren<{ user: Person; detail: string }>;

export function Byline({ user, detail, children }: BylineProps) {
  return (
    <Row>
      <Avatar user={user} />
      <Column gap={0} fill>
        <AppText variant="label">{formatUserName(user)}</AppText>
        {detail !== '' && <Caption>{detail}</Caption>}
      </Column>
      {children}
    </Row>
  );
}
