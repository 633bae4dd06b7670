import { clsx } from 'clsx';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

const stripes = { yours: 'bg-primary', waiting: 'bg-accent', danger: 'bg-danger' };

type StripeKind = keyof typeof stripes;

export const Stripe = ({ kind }: { kind: StripeKind }) => (
  <View className={clsx('absolute bottom-0 start-0 top-0 w-1', stripes[kind])} />
);

export const Divider = () => <View className="h-px bg-border" />;

interface CardProps extends ViewProps {
  stripe?: StripeKind | false;
}

export function Card({ stripe, className, children, ...props }: CardProps) {
  return (
    <View
      {...props}
      className={clsx('overflow-hidden rounded-card border border-border bg-surface', className)}
    >
      {children}
      {stripe && <Stripe kind={stripe} />}
    </View>
  );
}

/** A card with a divider between its children. */
export function RowCard({ children, ...props }: CardProps) {
  return (
    <Card {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

/** One row of a card that is too long to draw whole, in a recycling list. */
export function CardSlice({
  first,
  last,
  children,
}: {
  first: boolean;
  last: boolean;
  children: ReactNode;
}) {
  return (
    <View
      className={clsx(
        'overflow-hidden border-x border-b border-border bg-surface',
        // Every slice takes the same height: the list overlooks a difference of one pixel.
        first && '-mt-px rounded-t-card border-t',
        last && 'rounded-b-card',
      )}
    >
      {children}
    </View>
  );
}

/** The green banner with its gold rule. */
export function HeroCard({ className, children }: ViewProps) {
  return (
    <View className={clsx('overflow-hidden rounded-card bg-hero', className)}>
      {children}
      <GoldRule />
    </View>
  );
}

export const GoldRule = () => <View className="h-1 bg-accent" />;
