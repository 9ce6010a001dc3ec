import type { Endpoint } from '@organizer/core/api/endpoint';
import { getSecurity } from '@organizer/core/api/security';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Input } from '../../data/http';
import { api } from '../../data/session';

const queryKey = [getSecurity.url];

/** Never shown from memory: a list of devices that is out of date would mislead. */
export const useSecurity = () => useQuery({ queryKey, queryFn: () => api(getSecurity), gcTime: 0 });

export function useSecurityChange<E extends Endpoint>(endpoint: E) {
  const queries = useQueryClient();
  return useMutation({
    mutationFn: (input: Input<E>[0]) => api(endpoint, ...([input] as Input<E>)),
    onSuccess: () => queries.invalidateQueries({ queryKey }),
  });
}
