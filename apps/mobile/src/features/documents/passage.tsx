import { getSnippet } from '@organizer/core/api/documents';
import { MINUTE } from '@organizer/core/dates/instant';
import type { Snippet } from '@organizer/core/text/search';
import { useQuery } from '@tanstack/react-query';
import { api } from '../../data/session';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { ifRowStays } from './if-row-stays';

export interface Match {
  query: string;
  snippet?: Snippet;
}

/** The words around a match. A long list of matches comes without them, and each row in view asks for its own. */
export function Passage({ id, query, snippet, otherwise }: Match & { id: string; otherwise: string }) {
  const mark = { fontWeight: '600', backgroundColor: useColors().accentSoft } as const;
  const { data } = useQuery({
    queryKey: [getSnippet.url, id, query],
    queryFn: ifRowStays(() => api(getSnippet, { params: { id }, body: { query } })),
    enabled: !snippet,
    staleTime: MINUTE,
    gcTime: 0,
  });
  const pieces = snippet ?? data?.snippet ?? [];
  return (
    <Text variant="secondary" numberOfLines={3}>
      {pieces.length === 0 && otherwise}
      {pieces.map(({ text, isMatch }, place) =>
        isMatch ? (
          <Text key={place} variant="label" style={mark}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
