import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getServerConfig, type ServerConfig } from '@/api/generated';
import { PERSISTED_QUERY } from '@/api/queryClient';

export function useServerConfigQuery(): UseQueryResult<ServerConfig> {
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: ['serverConfig'],
    queryFn: async () => (await getServerConfig()).data,
  });
}
