import { createAccountStore } from './accountStorage';

/** The composer's text, by conversation id. */
const useMessageDraftStore = createAccountStore<Partial<Record<string, string>>>('drafts', {});

export function useMessageDraft(conversationId: string): string {
  return useMessageDraftStore((drafts) => drafts[conversationId] ?? '');
}

export function setMessageDraft(conversationId: string, text: string): void {
  // JSON omits an undefined value, so an empty draft is not stored.
  useMessageDraftStore.setState({ [conversationId]: text || undefined });
}
