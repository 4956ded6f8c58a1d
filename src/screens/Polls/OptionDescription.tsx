import { UserText } from '../../components/text/UserText';

export function OptionDescription({ text }: { text: string | undefined }) {
  if (!text) return null;
  return (
    <UserText variant="caption" color="neutral">
      {text}
    </UserText>
  );
}
