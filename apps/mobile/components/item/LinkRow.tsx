import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Tappable } from '@/components/button/Tappable';
import { Icon } from '@/components/icons/Icon';
import { Words } from '@/components/text/Words';
import { tw } from '@/constants/theme';

/** A row in a panel that leads to another screen. */
export function LinkRow({
  label,
  detail,
  onPress,
}: {
  label: string;
  detail?: string;
  onPress(): unknown;
}): ReactElement {
  return (
    <Tappable onPress={onPress} style={tw`flex-row items-center gap-3`}>
      <View style={tw`flex-1`}>
        <Words type="strong">{label}</Words>
        {detail ? (
          <Words type="small" tone="secondary">
            {detail}
          </Words>
        ) : null}
      </View>
      <Icon name="forward" size={20} color="link" />
    </Tappable>
  );
}
