import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, type AvatarUser } from '../../../components/graphics/Avatar';
import { ImageGrid } from '../../../components/images/ImageGrid';
import { Column, Row } from '../../../components/layout/Flex';
import { AppText } from '../../../components/text/AppText';
import { SpanText } from '../../../components/text/SpanText';
import type { Message } from '../../../reducers/outbox';
import { buildMessageSpans } from '../../../utils/mentions';

type MessageLayoutProps = PropsWithChildren<{
  author: AvatarUser | null;
  name: string;
  details?: ReactNode;
  message: Message;
}>;

export function MessageLayout({ author, name, details, message, children }: MessageLayoutProps) {
  const { body, mentions = [], photos = [] } = message;
  return (
    <Row gap={10} style={styles.message}>
      <Avatar user={author} size={32} />
      <Column gap={0} fill>
        <Row wrap gap={0} style={styles.heading}>
          <AppText variant="label">{name}</AppText>
          {details}
        </Row>
        {body !== '' && <SpanText spans={buildMessageSpans(body, mentions)} />}
        <ImageGrid images={photos} />
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'flex-start', paddingTop: 6, paddingBottom: 2 },
  heading: { columnGap: 6, minHeight: 26 },
});
