import { StyleSheet, View } from 'react-native';
import { SpreadRow } from '../layout/Flex';
import { AppText, Caption } from './AppText';

type SectionTitleProps = { title: string; detail?: string };

export function SectionTitle({ title, detail }: SectionTitleProps) {
  return (
    <View style={styles.row}>
      <SpreadRow>
        <AppText variant="label" role="heading">
          {title}
        </AppText>
        {detail !== undefined && <Caption>{detail}</Caption>}
      </SpreadRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: 4 },
});
