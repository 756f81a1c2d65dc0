import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/icons/Icon';
import { Panel } from '@/components/layout/Panel';
import { Words } from '@/components/text/Words';
import { tw } from '@/constants/theme';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  /** The page has no header, so this title is its heading. */
  headsPage?: boolean;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, headsPage, children }: Props): ReactElement {
  return (
    <Panel style={tw`py-7`}>
      <View style={tw`h-18 w-18 items-center justify-center self-center rounded-full bg-raised`}>
        <Icon name={icon} size={36} color="link" />
      </View>
      <Words type="heading" center {...(headsPage && { role: 'heading', 'aria-level': 1 })}>
        {title}
      </Words>
      {message ? (
        <Words tone="secondary" center>
          {message}
        </Words>
      ) : null}
      {children}
    </Panel>
  );
}
