import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ActiveMember } from '@tanawub/shared/accounts';
import { cardInput } from '@tanawub/shared/cards';
import { useRequestCard } from '@/hooks/cards';
import { attachment, useCheckedForm } from '@/hooks/form';
import { useImagePicker, type ImagePicker } from '@/hooks/media';
import { useGroup } from '@/hooks/members';
import { useOfflineReason } from '@/hooks/runtime';
import type { Attachment } from '@/lib/api/upload';
import { formatError } from '@/lib/i18n';
import { groupTitle } from '@/lib/names';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { FormField } from '../ui/form-field';
import { Icon } from '../ui/icon';
import { Hint, Notice } from '../ui/notice';
import { Picture } from '../ui/picture';
import { UploadProgress } from '../ui/progress';
import { Row } from '../ui/row';
import { Spinner } from '../ui/spinner';
import { Text } from '../ui/text';
import { Field } from '../ui/text-field';

const PHOTO_MAX_SIDE = 1000;

const typedRequest = cardInput.pick({ memberNumber: true }).extend({ photo: attachment });

interface PhotoProps {
  photo?: Attachment;
  error?: string;
  picker: ImagePicker;
}

function PhotoField({ photo, error, picker }: PhotoProps) {
  const { t } = useTranslation();
  const isConverting = picker.pendingCount > 0;
  return (
    <Field label={t('cards.photo')} error={error}>
      <Card className="flex-row items-center gap-4 p-4">
        <View className="h-[125px] w-[100px] items-center justify-center rounded-control bg-primary-soft">
          {isConverting ? <Spinner /> : <Icon name="person" size={44} tone="primaryText" />}
          {photo && !isConverting && (
            <Picture
              source={photo.local?.uri}
              alt={t('cards.photo')}
              className="absolute inset-0 rounded-control"
            />
          )}
        </View>
        <View className="flex-1 gap-3">
          <Text variant="small" tone="muted">
            {t('cards.photoHint')}
          </Text>
          <Button
            compact
            kind="soft"
            icon="image-outline"
            label={t(photo ? 'common.change' : 'cards.choosePhoto')}
            onPress={() => picker.pick(1)}
          />
        </View>
      </Card>
    </Field>
  );
}

export function RequestForm({
  member,
  memberNumber = '',
}: {
  member: ActiveMember;
  memberNumber?: string;
}) {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const group = useGroup(member.groupId);
  const { request, progress } = useRequestCard();
  const { control, handleSubmit } = useCheckedForm(typedRequest, { memberNumber });
  const { field, fieldState } = useController({ control, name: 'photo' });
  const picker = useImagePicker(PHOTO_MAX_SIDE, field.onChange);

  return (
    <View className="gap-4">
      <PhotoField photo={field.value} error={fieldState.error?.message} picker={picker} />
      <FormField
        control={control}
        name="memberNumber"
        label={t('members.number')}
        autoCorrect={false}
        autoCapitalize="characters"
      />
      <Field label={t('cards.checkDetails')} hint={t('cards.detailsHint')}>
        <Card>
          <Row
            title={member.fullName}
            detail={`${t(`members.${member.memberStatus}`)}\n${groupTitle(group)}`}
          />
        </Card>
      </Field>
      <UploadProgress share={progress} />
      {request.error && <Notice tint="red" text={formatError(request.error)} />}
      {offlineReason && <Hint text={offlineReason} className="justify-center" />}
      <Button
        icon="id-card-outline"
        label={t(request.error ? 'common.retry' : 'cards.request')}
        disabled={Boolean(offlineReason)}
        busy={picker.isWaiting || request.isPending || request.isSuccess}
        onPress={() => picker.runWhenReady(handleSubmit((values) => request.mutate(values)))}
      />
    </View>
  );
}
