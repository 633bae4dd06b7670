import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LinkButton, type ButtonProps } from '../ui/button';
import { RowCard } from '../ui/card';
import { Row } from '../ui/row';
import { Text } from '../ui/text';

export type Action = Pick<ButtonProps, 'label' | 'onPress'>;

interface Props {
  title: string;
  /** How many cells or shifts the answer applies to. */
  countText?: string;
  detail?: ReactNode;
  trailing?: ReactNode;
  isOpen: boolean;
  actions?: Action[];
  children?: ReactNode;
}

export const CountText = ({ text }: { text: string }) => (
  <Text variant="small" tone="muted">
    {text}
  </Text>
);

/** A question with its options. It stays in place once answered, so that the answer can change. */
export function QuestionCard({ countText, isOpen, actions = [], children, ...header }: Props) {
  return (
    <RowCard testID="import-question" stripe={isOpen && 'waiting'} className="mb-2">
      <Row {...header} titleAccessory={countText ? <CountText text={countText} /> : undefined} />
      {children}
      {actions.length > 0 && (
        <View className="flex-row">
          {actions.map((action) => (
            <LinkButton key={action.label} {...action} className="flex-1 px-3" />
          ))}
        </View>
      )}
    </RowCard>
  );
}
