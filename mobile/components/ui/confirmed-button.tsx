import { useState, type ReactNode } from 'react';
import { useOffline } from '@/hooks/runtime';
import { Button, type ButtonProps } from './button';
import { ConfirmSheet } from './sheet';

interface Props extends ButtonProps {
  /** Says what will follow, before it does. */
  warning: string;
  /** Rendered below `warning`. */
  details?: ReactNode;
}

/** A button for a write to the server that is hard to take back. */
export function ConfirmedButton({
  warning,
  details,
  kind = 'danger',
  onPress,
  disabled,
  ...button
}: Props) {
  const [asking, setAsking] = useState(false);
  const offline = useOffline();
  const { label } = button;
  return (
    <>
      <Button
        {...button}
        kind={kind}
        disabled={disabled || offline}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title={label}
          text={warning}
          actions={[{ label, kind, onPress }]}
          onClose={() => setAsking(false)}
        >
          {details}
        </ConfirmSheet>
      )}
    </>
  );
}
