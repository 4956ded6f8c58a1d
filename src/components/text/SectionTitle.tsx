import { StyleSheet } from 'react-native';
import { Row } from '../layout/Flex';
import { AppText, Caption } from './AppText';

type SectionTitleProps = { title: string; detail?: string };

export function SectionTitle({ title, detail }: SectionTitleProps) {
  return (
    <Row style={styles.row}>
      <AppText variant="label" role="heading" fill>
        {title}
      </AppText>
      {detail !== undefined && <Caption>{detail}</Caption>}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: 4 },
});
