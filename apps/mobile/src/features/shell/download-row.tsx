import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { messageOf, onOwnServer } from '../../data/http';
import { downloads } from '../../platform/downloads';
import { type IconName, IconTile } from '../../ui/icon';
import { Row } from '../../ui/row';

interface Props {
  icon: IconName;
  title: string;
  detail: string;
  fileName: string;
  getLink(): Promise<{ url: string }>;
}

/** A row that fetches a file which the server makes. */
export function DownloadRow({ icon, title, detail, fileName, getLink }: Props) {
  const [fraction, setFraction] = useState(0);
  const { mutate, isPending, error } = useMutation({
    onMutate: () => setFraction(0),
    mutationFn: async () => downloads.save(onOwnServer((await getLink()).url), fileName, setFraction),
  });
  return (
    <Row
      leading={<IconTile name={icon} />}
      title={title}
      detail={isPending ? `Downloading… ${Math.floor(fraction * 100)}%` : detail}
      note={error ? { icon: 'alert', tone: 'danger', text: messageOf(error) } : false}
      onPress={() => isPending || mutate()}
    />
  );
}
