import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Section } from '../ui/section';

/** A group of fields under an eyebrow. */
export function FormSection({ children, ...section }: ComponentProps<typeof Section>) {
  return (
    <Section first {...section}>
      <View className="gap-4">{children}</View>
    </Section>
  );
}
