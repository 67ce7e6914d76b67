import { useServerConfigQuery } from '@/hooks/data/useServerConfig';
import { getIdentifierKind } from '@/utils/identifiers';

interface IdentifierRules {
  allowsPhone: boolean;
  /** Such a number gets a code only if it already has an account. */
  isUnlistedPhone: (identifier: string) => boolean;
}

/** No form waits for the configuration: the server refuses what it does not allow. */
export function useIdentifierRules(): IdentifierRules {
  const { signInMethods, phonePrefixes = ['+'] } = useServerConfigQuery().data ?? {};
  return {
    allowsPhone: signInMethods?.includes('phone') ?? true,
    isUnlistedPhone: (identifier) =>
      getIdentifierKind(identifier) === 'phone' &&
      !phonePrefixes.some((prefix) => identifier.startsWith(prefix)),
  };
}
