import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { latinDigits } from '@tanawub/shared/spelling';
import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { TextField } from '../ui/text-field';
import { Touch } from '../ui/touch';

interface Props {
  pageCount: number;
  onSelect: (page: number) => void;
}

function PageSheet({ pageCount, onSelect, onClose }: Props & { onClose: () => void }) {
  const { t } = useTranslation();
  const [input, setInput] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const page = Number(latinDigits(input));
  const isValid = Number.isInteger(page) && page >= 1 && page <= pageCount;
  const range = t('documents.pageRange', { pages: String(pageCount) });

  function submitPage() {
    setIsSubmitted(true);
    if (!isValid) return;
    onClose();
    onSelect(page);
  }

  return (
    <Sheet title={t('documents.goToPage')} onClose={onClose}>
      <TextField
        autoFocus
        label={t('documents.pageNumber')}
        inputMode="numeric"
        value={input}
        hint={range}
        error={isSubmitted && !isValid ? range : undefined}
        onChangeText={setInput}
        onSubmitEditing={submitPage}
      />
      <Button label={t('documents.showPage')} onPress={submitPage} className="mt-2" />
    </Sheet>
  );
}

/** Shows the current page. A tap asks for the page to go to. */
export function PageSelector({ page, ...props }: Props & { page: number }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const position = t('documents.page', { page: String(page), pages: String(props.pageCount) });
  return (
    <>
      <Touch
        aria-label={position + t('common.comma') + t('documents.goToPage')}
        onPress={() => setIsOpen(true)}
        className="min-h-11 shrink flex-row items-center gap-1.5 rounded-control bg-primary-soft px-3"
      >
        <Text variant="small" weight="medium" tone="primaryText" className="shrink">
          {position}
        </Text>
        <Icon name="chevron-up" size={14} tone="primaryText" />
      </Touch>
      {isOpen && <PageSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
