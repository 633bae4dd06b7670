import { getDocumentAsync } from 'expo-document-picker';
import { useTranslation } from 'react-i18next';
import type { PickedFile } from '@/lib/api/upload';
import { showToast } from '@/lib/feedback';
import { logError } from '@/lib/log';
import { IconTile } from './avatar';
import { Row } from './row';
import { Text } from './text';

interface Props {
  /** Of the file chosen so far. */
  name?: string;
  detail?: string;
  onPick: (file: PickedFile) => void;
  /** The picker can take seconds to copy a large file after its sheet has closed. */
  onPickingChange?: (isPicking: boolean) => void;
}

export function FileRow({ name, detail, onPick, onPickingChange }: Props) {
  const { t } = useTranslation();

  async function pick() {
    onPickingChange?.(true);
    // Every type is offered, since Android greys out a CSV that it gives another type.
    const { assets } = await getDocumentAsync({ type: '*/*', base64: false }).finally(() =>
      onPickingChange?.(false),
    );
    if (assets?.[0]) onPick(assets[0]);
  }

  return (
    <Row
      title={name ?? t('common.chooseFile')}
      detail={detail}
      leading={<IconTile icon="document-text-outline" />}
      trailing={
        <Text variant="small" weight="medium" tone="primaryText">
          {t(name ? 'common.change' : 'common.browse')}
        </Text>
      }
      onPress={() =>
        pick().catch((error: unknown) => {
          logError('pick a file', error);
          showToast('error', t('common.unreadableFile'));
        })
      }
    />
  );
}
