import closed from 'lucide-react-native/icons/archive';
import cash from 'lucide-react-native/icons/banknote';
import bell from 'lucide-react-native/icons/bell';
import calendar from 'lucide-react-native/icons/calendar';
import camera from 'lucide-react-native/icons/camera';
import overview from 'lucide-react-native/icons/chart-pie';
import check from 'lucide-react-native/icons/check';
import down from 'lucide-react-native/icons/chevron-down';
import back from 'lucide-react-native/icons/chevron-left';
import forward from 'lucide-react-native/icons/chevron-right';
import alert from 'lucide-react-native/icons/circle-alert';
import confirmed from 'lucide-react-native/icons/circle-check';
import open from 'lucide-react-native/icons/circle-dashed';
import waiting from 'lucide-react-native/icons/clock';
import offline from 'lucide-react-native/icons/cloud-off';
import pending from 'lucide-react-native/icons/cloud-upload';
import download from 'lucide-react-native/icons/download';
import preview from 'lucide-react-native/icons/eye';
import document from 'lucide-react-native/icons/file-text';
import documents from 'lucide-react-native/icons/folder';
import other from 'lucide-react-native/icons/gem';
import handover from 'lucide-react-native/icons/heart-handshake';
import property from 'lucide-react-native/icons/house';
import photos from 'lucide-react-native/icons/images';
import logo from 'lucide-react-native/icons/key-round';
import bank from 'lucide-react-native/icons/landmark';
import lock from 'lucide-react-native/icons/lock';
import mail from 'lucide-react-native/icons/mail';
import mixed from 'lucide-react-native/icons/minus';
import pause from 'lucide-react-native/icons/pause';
import play from 'lucide-react-native/icons/play';
import add from 'lucide-react-native/icons/plus';
import print from 'lucide-react-native/icons/printer';
import liability from 'lucide-react-native/icons/receipt-text';
import refresh from 'lucide-react-native/icons/refresh-cw';
import history from 'lucide-react-native/icons/scroll-text';
import search from 'lucide-react-native/icons/search';
import send from 'lucide-react-native/icons/send';
import settings from 'lucide-react-native/icons/settings';
import share from 'lucide-react-native/icons/share';
import sheet from 'lucide-react-native/icons/sheet';
import shield from 'lucide-react-native/icons/shield-check';
import device from 'lucide-react-native/icons/smartphone';
import remove from 'lucide-react-native/icons/trash-2';
import investment from 'lucide-react-native/icons/trending-up';
import warning from 'lucide-react-native/icons/triangle-alert';
import insurance from 'lucide-react-native/icons/umbrella';
import upload from 'lucide-react-native/icons/upload';
import assets from 'lucide-react-native/icons/wallet';
import zoomIn from 'lucide-react-native/icons/zoom-in';
import zoomOut from 'lucide-react-native/icons/zoom-out';
import { memo } from 'react';
import { View } from 'react-native';
import { useColors } from './theme';
import { type Color, radius, type Tone, tones } from './tokens';

// Imported one by one, because Metro would bundle the whole set.
const icons = {
  bell,
  play,
  print,
  history,
  down,
  camera,
  photos,
  share,
  zoomIn,
  zoomOut,
  lock,
  device,
  sheet,
  refresh,
  calendar,
  closed,
  open,
  search,
  add,
  alert,
  assets,
  back,
  bank,
  cash,
  check,
  confirmed,
  document,
  documents,
  download,
  forward,
  handover,
  insurance,
  investment,
  liability,
  logo,
  mail,
  mixed,
  offline,
  other,
  overview,
  pause,
  pending,
  preview,
  property,
  shield,
  remove,
  send,
  settings,
  upload,
  waiting,
  warning,
};
export type IconName = keyof typeof icons;

export const Icon = memo(function Icon({
  name,
  color = 'muted',
  size = 20,
}: {
  name: IconName;
  color?: Color;
  size?: number;
}) {
  const Glyph = icons[name];
  return (
    <View aria-hidden>
      <Glyph color={useColors()[color]} size={size} strokeWidth={1.75} />
    </View>
  );
});

export function IconTile({ name, tone = 'accent' }: { name: IconName; tone?: Tone | 'brand' }) {
  const { ink, fill } = tone === 'brand' ? ({ ink: 'onAccent', fill: 'accent' } as const) : tones[tone];
  return (
    <View style={{ padding: 10, borderRadius: radius.control, backgroundColor: useColors()[fill] }}>
      <Icon name={name} color={ink} />
    </View>
  );
}
