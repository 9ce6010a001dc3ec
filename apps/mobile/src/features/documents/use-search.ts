import { searchDocuments } from '@organizer/core/api/documents';
import type { VaultDocument } from '@organizer/core/register/document';
import { searchable, searchWordsOf } from '@organizer/core/text/search';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { api } from '../../data/session';

const TYPING_PAUSE = 150;

/** Titles are matched at once, on the device. Matches in the text join them when the server answers. */
export function useSearch(documents: VaultDocument[], text: string) {
  const [query, setQuery] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setQuery(text.trim()), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [text]);
  const { data, isFetching, failureReason } = useQuery({
    queryKey: [searchDocuments.url, query, documents.filter(({ file }) => file?.reading).length],
    queryFn: () => api(searchDocuments, { body: { query } }),
    enabled: query !== '',
    gcTime: 0,
    placeholderData: query === '' ? undefined : keepPreviousData,
  });

  const titles = useMemo(() => documents.map(({ title }) => searchable(title)), [documents]);
  const words = searchWordsOf(text);
  const snippets = new Map(failureReason ? [] : data?.matches.map(({ id, snippet }) => [id, snippet]));
  const byTitle = new Set(
    documents.filter((_, place) => words.every((word) => titles[place]?.includes(word))),
  );
  return {
    query,
    matches: [
      ...byTitle,
      ...documents.filter((document) => snippets.has(document.id) && !byTitle.has(document)),
    ],
    /** For a document that the server found. */
    matchOf: (id: string) => (snippets.has(id) ? { query, snippet: snippets.get(id) } : undefined),
    isTitlesOnly: Boolean(failureReason),
    isSearching: !failureReason && (isFetching || query !== text.trim()),
  };
}
