import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import Constants from 'expo-constants';

import { getServerConfig, type ServerConfig } from '@/api/generated';
import { PERSISTED_QUERY } from '@/api/queryClient';
import { isOlderVersion } from '@/utils/versions';

export function useServerConfigQuery(): UseQueryResult<ServerConfig> {
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: ['serverConfig'],
    queryFn: async () => (await getServerConfig()).data,
  });
}

export function useIsUpdateRequired(): boolean {
  const minimumVersion = useServerConfigQuery().data?.minimumAppVersion;
  const version = Constants.expoConfig?.version;
  return Boolean(minimumVersion && version && isOlderVersion(version, minimumVersion));
}
