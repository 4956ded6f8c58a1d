export const OPERATOR_PAGES = [
  { name: 'privacy', icon: 'shield-lock-outline', tone: 'green' },
  { name: 'terms', icon: 'file-document-outline', tone: 'blue' },
  { name: 'contact', icon: 'email-outline', tone: 'amber' },
  { name: 'accountDeletion', icon: 'account-remove-outline', tone: 'red' },
] as const;
