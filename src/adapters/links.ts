import * as Linking from 'expo-linking';

export function subscribeToDeviceLinks(onLink: (url: string) => void): () => void {
  function handleUrl(url: string | null) {
    if (!url) return;
    // The native module keeps the latest URL, and would report it again after a reload.
    Linking.clearInitialURL();
    onLink(url);
  }
  handleUrl(Linking.getLinkingURL());
  const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
  return () => subscription.remove();
}
