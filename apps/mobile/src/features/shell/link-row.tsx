import { router } from 'expo-router';
import { type IconName, IconTile } from '../../ui/icon';
import { Row, type RowProps } from '../../ui/row';

/** A row that leads to another screen. */
export const LinkRow = ({ icon, to, ...row }: RowProps & { icon: IconName; to: string }) => (
  <Row {...row} leading={<IconTile name={icon} />} onPress={() => router.push(to)} />
);
