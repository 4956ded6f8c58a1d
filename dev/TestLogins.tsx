import axios from 'axios';
import { useEffect, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Touchable } from '../src/components/buttons/Touchable';
import { DARK_COLORS } from '../src/theme/colors';
import { RADIUS } from '../src/theme/metrics';
import { TEXT_STYLES } from '../src/theme/typography';

const TEST_LOGINS = [
  { label: 'Organizer', email: 'dana@example.org' },
  { label: 'Moderator', email: 'luc@example.org' },
  { label: 'Member', email: 'maria@example.org' },
];
const POLL_INTERVAL_MS = 1500;

function useLatestCodeText(apiUrl: string): string {
  const [text, setText] = useState('');

  useEffect(() => {
    const timer = setInterval(() => {
      axios.get<{ code: string | null }>(`${apiUrl}/dev/sign-in-code`).then(
        ({ data }) => setText(data.code ? `Latest code: ${data.code}` : ''),
        () => setText(`No API at ${apiUrl}`),
      );
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [apiUrl]);

  return text;
}

export function TestLogins({ apiUrl, onLink }: { apiUrl: string; onLink(url: string): void }) {
  const latestCodeText = useLatestCodeText(apiUrl);

  async function signInAs(email: string) {
    const { data } = await axios.post<{ link: string }>(`${apiUrl}/dev/sign-in-link`, { email });
    onLink(data.link);
  }

  return (
    <View style={styles.panel}>
      <View style={styles.row}>
        <Text style={styles.caption}>Test logins</Text>
        <Text selectable style={styles.caption}>
          {latestCodeText}
        </Text>
      </View>
      <View style={styles.row}>
        {TEST_LOGINS.map(({ label, email }) => (
          <Touchable key={email} style={styles.button} onPress={() => signInAs(email)}>
            <Text allowFontScaling={false} style={styles.label}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: 8,
    padding: 16,
    paddingTop: 10,
    paddingBottom: 24,
    backgroundColor: DARK_COLORS.surface,
  },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: 8 },
  caption: { ...TEXT_STYLES.caption, color: DARK_COLORS.neutral },
  button: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 12,
    borderRadius: RADIUS.field,
    backgroundColor: DARK_COLORS.primaryContainer,
  },
  label: { ...TEXT_STYLES.control, color: DARK_COLORS.primary },
});
