import type { ReactElement } from 'react';
import { tw } from '@/constants/theme';
import { PillButton } from './PillButton';

/** Unfolds more of a list. It has no outline, so it sits closer to its neighbours than a pill does. */
export function ShowMore({ label, onPress }: { label: string; onPress(): void }): ReactElement {
  return <PillButton look="link" icon="down" label={label} onPress={onPress} style={tw`-my-1.5`} />;
}
