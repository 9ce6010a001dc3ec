import { messageOf } from '../../data/http';
import { Button } from '../../ui/button';
import { EmptyState, Skeleton } from '../../ui/placeholders';

/** Stands in for something that only the server knows. */
export function Loading({ query }: { query: { failureReason: Error | null; refetch(): unknown } }) {
  if (!query.failureReason) return <Skeleton />;
  return (
    <EmptyState
      icon="offline"
      title="This could not be loaded"
      text={messageOf(query.failureReason)}
      action={<Button label="Try again" onPress={query.refetch} />}
    />
  );
}
