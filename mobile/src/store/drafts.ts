import { createAccountStore } from './accountStorage';

/** The composer's text, by conversation id. */
const useDraftStore = createAccountStore<Partial<Record<string, string>>>('drafts', {});

export function useDraft(conversationId: string): string {
  return useDraftStore((drafts) => drafts[conversationId] ?? '');
}

export function setDraft(conversationId: string, text: string): void {
  // JSON omits an undefined value, so an empty draft is not stored.
  useDraftStore.setState({ [conversationId]: text || undefined });
}
