import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

export const IconButton = ({
  icon,
  label,
  disabled,
  onPress,
}: {
  icon: IconName;
  label: string;
  disabled?: boolean;
  onPress(): void;
}) => (
  <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={{ alignItems: 'center' }}>
    <Icon name={icon} color={disabled ? 'control' : 'accent'} size={24} />
  </Touchable>
);
