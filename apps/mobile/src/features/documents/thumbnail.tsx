import { getThumbnail } from '@organizer/core/api/documents';
import type { VaultDocument } from '@organizer/core/register/document';
import { useQuery } from '@tanstack/react-query';
import { Image, View } from 'react-native';
import { api } from '../../data/session';
import { Icon } from '../../ui/icon';
import { useColors } from '../../ui/theme';
import { ifRowStays } from './if-row-stays';

export function Thumbnail({ document: { id, file } }: { document: VaultDocument }) {
  const colors = useColors();
  const { data } = useQuery({
    queryKey: [getThumbnail.url, id],
    queryFn: ifRowStays(() => api(getThumbnail, { params: { id } })),
    enabled: Boolean(file?.reading && !file.reading.problem),
    staleTime: Infinity,
  });
  return (
    <View
      aria-hidden
      style={{
        width: 40,
        height: 52,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: 4,
        borderWidth: 1,
        borderColor: colors.line,
        backgroundColor: colors.sunken,
      }}
    >
      {data ? (
        <Image source={{ uri: data.uri }} style={{ width: 40, height: 52 }} />
      ) : (
        <Icon name={file?.reading?.problem === 'password' ? 'lock' : 'document'} />
      )}
    </View>
  );
}
