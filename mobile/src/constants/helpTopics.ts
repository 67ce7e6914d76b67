/** The articles of each topic, as keys under `account.help.articles`. */
export const HELP_ARTICLES = {
  prices: ['total', 'requests', 'reschedule', 'weekly'],
  payments: ['promptPay', 'cash', 'wallet'],
  teaching: ['earnings', 'cashFees', 'cancelledEarning'],
  safety: ['approval', 'reports', 'blocks'],
  signIn: ['recovery'],
  privacy: ['contactDetails', 'address', 'documents', 'data'],
} as const;

export type HelpTopic = keyof typeof HELP_ARTICLES;
