import { drawPage } from '@organizer/core/api/documents';
import type { VaultDocument } from '@organizer/core/register/document';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Image, ScrollView, View } from 'react-native';
import { messageOf, Refused } from '../../data/http';
import { useVault } from '../../data/use-vault';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Field } from '../../ui/field';
import { IconButton } from '../../ui/icon-button';
import { EmptyState } from '../../ui/placeholders';
import { Column, Line } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { radius } from '../../ui/tokens';

const ZOOMS = [1, 1.5, 2, 3];
const A4 = { width: 210, height: 297 };

function PasswordPrompt({ problem, onSubmit }: { problem?: string; onSubmit(password: string): void }) {
  const [typed, setTyped] = useState('');
  return (
    <Card>
      <Field
        label="This PDF’s password"
        hint="The server uses it to draw the pages, and does not keep it."
        error={problem}
        secureTextEntry
        autoComplete="off"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => onSubmit(typed)}
      />
      <Button variant="soft" icon="lock" label="Show it" onPress={() => onSubmit(typed)} />
    </Card>
  );
}

/** Pages are pictures that live in memory only, so a preview leaves nothing behind. */
export function Preview({ document: { id, title, file } }: { document: VaultDocument }) {
  const [{ papers }, colors] = [useVault(), useColors()];
  const [page, setPage] = useState(1);
  const [zoom, setZoom] = useState(0);
  const [password, setPassword] = useState<string>();
  const [frameWidth, setFrameWidth] = useState(0);
  const { data, error, refetch, isPlaceholderData } = useQuery({
    queryKey: [drawPage.url, id, page, password],
    queryFn: () => papers.page(id, page, password),
    placeholderData: (previous) => previous,
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });

  const code = error instanceof Refused && error.problem.code;
  if (code === 'password')
    return <PasswordPrompt problem={password && messageOf(error)} onSubmit={setPassword} />;
  const pages = data?.pages ?? file?.reading?.pages ?? 1;
  const size = data ?? A4;
  const width = frameWidth * (ZOOMS[zoom] ?? 1);

  return (
    <Column gap="xs" onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width - 2)}>
      {pages > 0 && (
        <Line style={{ flexWrap: 'wrap' }} gap="xs">
          {pages > 1 && (
            <IconButton
              icon="back"
              label="Previous page"
              disabled={page === 1}
              onPress={() => setPage(page - 1)}
            />
          )}
          <Text variant="secondary" role="status">
            {(data && !isPlaceholderData) || error ? `Page ${page} of ${pages}` : 'Drawing the page…'}
          </Text>
          {pages > 1 && (
            <IconButton
              icon="forward"
              label="Next page"
              disabled={page === pages}
              onPress={() => setPage(page + 1)}
            />
          )}
          <View style={{ flexGrow: 1 }} />
          <IconButton
            icon="zoomOut"
            label="Zoom out"
            disabled={zoom === 0}
            onPress={() => setZoom(zoom - 1)}
          />
          <IconButton
            icon="zoomIn"
            label="Zoom in"
            disabled={zoom === ZOOMS.length - 1}
            onPress={() => setZoom(zoom + 1)}
          />
        </Line>
      )}
      {error ? (
        <EmptyState
          icon={code ? 'document' : 'offline'}
          title="No preview"
          text={messageOf(error)}
          action={code !== 'unreadable' && <Button variant="soft" label="Try again" onPress={refetch} />}
        />
      ) : (
        <ScrollView
          horizontal
          tabIndex={0}
          maximumZoomScale={3}
          style={{
            borderWidth: 1,
            borderColor: colors.line,
            borderRadius: radius.control,
            backgroundColor: colors.sunken,
          }}
        >
          <View
            style={{
              width,
              height: (width * size.height) / size.width,
              opacity: isPlaceholderData ? 0.5 : 1,
            }}
          >
            {data && (
              <Image
                accessible
                aria-label={`${title}, page ${page}`}
                source={{ uri: data.uri }}
                style={{ flex: 1 }}
              />
            )}
          </View>
        </ScrollView>
      )}
    </Column>
  );
}
