import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import type { Cover } from '../../api/schema';
import { Card } from '../layout/Card';
import { Column } from '../layout/Flex';
import { CoverImage } from './CoverImage';

export function CoverCard({ cover, children }: PropsWithChildren<{ cover: Cover }>) {
  return (
    <Card gap={0} style={styles.card}>
      <CoverImage cover={cover} />
      <Column gap={10} style={styles.content}>
        {children}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  content: { padding: 16 },
});
