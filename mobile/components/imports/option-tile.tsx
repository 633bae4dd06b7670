import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Touch } from '../ui/touch';

interface Props {
  isSelected: boolean;
  onPress: () => void;
  className: string;
  children: ReactNode;
}

/** A radio button in the shape of a tile, for a row of them that can wrap. */
export function OptionTile({ isSelected, className, ...props }: Props) {
  return (
    <Touch
      {...props}
      role="radio"
      aria-checked={isSelected}
      className={clsx(
        'grow items-center justify-center rounded-control',
        isSelected
          ? 'border-2 border-primary bg-primary-soft p-[7px]'
          : 'border border-border bg-surface p-2',
        className,
      )}
    />
  );
}
