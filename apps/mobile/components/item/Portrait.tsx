import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { Icon } from '@/components/icons/Icon';
import { Words } from '@/components/text/Words';
import { tw } from '@/constants/theme';
import { usePhotoUri } from '@/hooks/usePhotoUri';

interface Props {
  name?: string;
  photoUrl?: string | null;
  size?: number;
}

/** A name in Japanese script begins with the family name, which would give a whole family the same letter. */
function initialOf(name: string): string | undefined {
  const parts = name.trim().split(/\s+/);
  const [initial] = (/[a-z]/i.test(name) ? parts[0] : parts.at(-1)) ?? '';
  return initial;
}

/** A person's photo, or their initial. Screen readers skip it, since the name always stands beside it. */
export function Portrait({ name = '', photoUrl, size = 64 }: Props): ReactElement {
  const uri = usePhotoUri(photoUrl);
  const initial = initialOf(name);
  const box = { width: size, height: size };
  return (
    <View aria-hidden style={[tw`items-center justify-center overflow-hidden rounded-full bg-raised`, box]}>
      {uri ? (
        <Image
          testID="portrait-photo"
          source={{ uri }}
          resizeMethod="resize"
          accessibilityIgnoresInvertColors
          style={box}
        />
      ) : initial ? (
        <Words
          type="strong"
          tone="secondary"
          allowFontScaling={false}
          style={{ fontSize: size * 0.4, lineHeight: size * 0.56 }}
        >
          {initial.toUpperCase()}
        </Words>
      ) : (
        <Icon name="person" size={size * 0.5} color="secondary" />
      )}
    </View>
  );
}
