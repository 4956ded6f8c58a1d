import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../../components/graphics/Avatar';
import { Column, Row } from '../../../components/layout/Flex';
import { AppText } from '../../../components/text/AppText';
import { UserText } from '../../../components/text/UserText';

type MessageLayoutProps = PropsWithChildren<{
  avatarName: string | null | undefined;
  name: string;
  details?: ReactNode;
  body: string;
}>;

export function MessageLayout({ avatarName, name, details, body, children }: MessageLayoutProps) {
  return (
    <Row gap={10} style={styles.message}>
      <Avatar name={avatarName} size={32} />
      <Column gap={0} fill>
        <Row wrap gap={0} style={styles.heading}>
          <AppText variant="label">{name}</AppText>
          {details}
        </Row>
        <UserText hasLinks>{body}</UserText>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'flex-start', paddingTop: 6, paddingBottom: 2 },
  heading: { columnGap: 6, minHeight: 26 },
});
