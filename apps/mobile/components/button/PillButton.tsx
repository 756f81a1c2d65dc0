import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '@/components/icons/Icon';
import { Words } from '@/components/text/Words';
import { colors, glow, tw } from '@/constants/theme';
import { Tappable } from './Tappable';

const LOOKS = {
  filled: { tone: 'heading', style: [tw`border-accent bg-button`, glow.strong] },
  outline: { tone: 'body', style: tw`border-accent` },
  danger: { tone: 'error', style: tw`border-error` },
  link: { tone: 'link', style: tw`border-transparent px-2` },
} as const;

export type ButtonLook = keyof typeof LOOKS;

interface Props {
  label: string;
  /** For screen readers, where the label alone does not say what it acts on. It should contain the label. */
  spokenLabel?: string;
  onPress(): unknown;
  look?: ButtonLook;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function PillButton({
  label,
  spokenLabel,
  onPress,
  look = 'filled',
  icon,
  busy,
  disabled,
  style,
}: Props): ReactElement {
  const tone = disabled ? 'disabled' : LOOKS[look].tone;
  return (
    <Tappable
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      aria-label={spokenLabel ?? label}
      style={[
        tw`min-h-[50px] max-w-full flex-row items-center justify-center gap-2 rounded-[25px] border px-5 py-2`,
        disabled ? tw`border-raised` : LOOKS[look].style,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator color={colors[tone]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={20} color={tone} />
      )}
      <Words type="strong" tone={tone} center>
        {label}
      </Words>
    </Tappable>
  );
}
