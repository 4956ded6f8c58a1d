import type { ServerInfo } from '../../src/api/schema';

export function buildServerInfo(overrides: Partial<ServerInfo> = {}): ServerInfo {
  return {
    name: 'Riverside Housing Co-op',
    apiVersion: 2,
    minApiVersion: 1,
    links: {
      privacy: 'https://convoca.example/about/privacy',
      terms: 'https://convoca.example/about/terms',
      contact: 'https://convoca.example/about/contact',
      accountDeletion: 'https://convoca.example/about/account-deletion',
      iosApp: 'https://store.example/convoca',
      androidApp: 'https://store.example/convoca',
    },
    ...overrides,
  };
}
