import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Tappable } from '@/components/button/Tappable';
import { Icon } from '@/components/icons/Icon';
import { Words } from '@/components/text/Words';
import { glow, tw } from '@/constants/theme';

interface Props<Value extends string> {
  label: string;
  choices: { value: Value; label: string }[];
  value: Value | undefined;
  onChange(value: Value): unknown;
}

export function ChoicePills<Value extends string>({ label, choices, value, onChange }: Props<Value>): ReactElement {
  return (
    <View style={tw`gap-1`}>
      <Words tone="secondary">{label}</Words>
      <View role="radiogroup" aria-label={label} style={tw`flex-row flex-wrap gap-2`}>
        {choices.map((choice) => {
          const chosen = choice.value === value;
          return (
            <Tappable
              key={choice.value}
              role="radio"
              aria-checked={chosen}
              aria-label={choice.label}
              onPress={() => onChange(choice.value)}
              style={[
                tw`max-w-full flex-row items-center gap-1.5 rounded-[25px] border border-accent px-4 py-2`,
                chosen && [tw`bg-button`, glow.strong],
              ]}
            >
              {chosen && <Icon name="check" size={18} />}
              <Words>{choice.label}</Words>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}
