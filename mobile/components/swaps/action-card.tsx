import { useIsFocused } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOffline } from '@/hooks/runtime';
import { Button, type ButtonProps } from '../ui/button';
import { Card } from '../ui/card';
import { Icon, type IconName } from '../ui/icon';
import { Spinner } from '../ui/spinner';
import { Passage, Text } from '../ui/text';
import { Exchange, type ExchangeProps } from './exchange';

interface ActionCardProps extends Pick<ComponentProps<typeof Card>, 'stripe' | 'testID'> {
  isOpen: boolean;
  header: ReactNode;
  exchange: ExchangeProps;
  message: string;
  children: ReactNode;
}

/** The card of a request or an offer. It keeps its height until the screen is left. */
export function ActionCard({
  isOpen,
  header,
  exchange,
  message,
  children,
  ...card
}: ActionCardProps) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [wasOpen] = useState(isOpen);
  const [height, setHeight] = useState<number>();
  // A card that can have buttons gets no maximum height, which could clip them.
  const stableSize = wasOpen && !isOpen ? { height } : { minHeight: height };
  return (
    <Card
      {...card}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || undefined)}
      style={isFocused ? stableSize : undefined}
      className="mb-2 pt-1.5"
    >
      {header}
      <View className="grow gap-2 px-4 pb-3.5 pt-1">
        <Exchange {...exchange} />
        {message ? (
          <Passage variant="small">{t('common.quoted', { text: message })}</Passage>
        ) : null}
        {children}
      </View>
    </Card>
  );
}

/** Two buttons share a row, and stack when their labels do not fit. */
export function CardActions({ actions }: { actions: ButtonProps[] }) {
  const isOffline = useOffline();
  const isBusy = actions.some((action) => action.busy);
  return (
    <View className="mt-auto flex-row flex-wrap gap-2 pt-1">
      {actions.map(({ busy, ...action }) => (
        <View key={action.label} className="min-w-[40%] max-w-full grow">
          <Button {...action} compact disabled={isOffline || isBusy} className="grow" />
          {/* Button's own spinner adds to its width, which could wrap the row. */}
          {busy && (
            <View className="absolute inset-0 items-center justify-center rounded-control bg-fill">
              <Spinner tone="primaryText" />
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

interface OutcomeProps {
  icon: IconName;
  title: string;
  detail?: string;
  isSuccess?: boolean;
}

/** Replaces `CardActions`, and fits in their height. */
export function CardOutcome({ icon, title, detail, isSuccess }: OutcomeProps) {
  const lineProps = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: 1.3 };
  return (
    <View aria-live="polite" className="min-h-12 grow flex-row items-center gap-3">
      <View
        className={clsx(
          'h-9 w-9 items-center justify-center rounded-full',
          isSuccess ? 'bg-primary' : 'bg-fill',
        )}
      >
        <Icon name={icon} tone={isSuccess ? 'onPrimary' : 'muted'} />
      </View>
      <View className="flex-1">
        <Text {...lineProps} weight="bold" tone={isSuccess ? 'primaryText' : 'text'}>
          {title}
        </Text>
        {detail ? (
          <Text {...lineProps} variant="small" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
