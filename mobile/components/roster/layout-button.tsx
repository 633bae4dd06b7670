import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui/button';

interface Props {
  monthly: boolean;
  onChange: (monthly: boolean) => void;
}

/** Switches between the list and the month grid. */
export function LayoutButton({ monthly, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <IconButton
      shape="square"
      icon={monthly ? 'list-outline' : 'calendar-outline'}
      label={t(monthly ? 'roster.showList' : 'roster.showMonth')}
      onPress={() => onChange(!monthly)}
    />
  );
}
