import * as Linking from 'expo-linking';

export function subscribeToDeviceLinks(onLink: (url: string) => void): () => void {
  void Linking.getInitialURL().then((url) => url && onLink(url));
  const subscription = Linking.addEventListener('url', ({ url }) => onLink(url));
  return () => subscription.remove();
}
