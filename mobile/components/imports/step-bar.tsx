import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { importSteps, type ImportStep } from '@/lib/imports/questions';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touch } from '../ui/touch';

interface Props {
  step: ImportStep;
  /** The first step that has an open question. Later ones cannot be opened yet. */
  lastAvailable?: ImportStep;
  onChange?: (step: ImportStep) => void;
}

export function StepBar({ step, lastAvailable = step, onChange }: Props) {
  const { t } = useTranslation();
  const currentIndex = importSteps.indexOf(step);
  const lastIndex = importSteps.indexOf(lastAvailable);
  return (
    <View role="tablist" className="flex-row gap-1 px-4">
      {importSteps.map((each, index) => (
        <Touch
          key={each}
          role="tab"
          aria-selected={each === step}
          disabled={index > Math.max(lastIndex, currentIndex)}
          onPress={() => onChange?.(each)}
          className="min-h-11 flex-1 gap-1.5 pt-1"
        >
          <View
            className={clsx('h-1 rounded-full', index <= currentIndex ? 'bg-primary' : 'bg-border')}
          />
          <View className="flex-row flex-wrap items-center gap-x-1">
            <Text
              variant="tab"
              weight={each === step ? 'bold' : 'medium'}
              tone={each === step ? 'primaryText' : 'muted'}
            >
              {t(`imports.${each}Step`)}
            </Text>
            {index < Math.min(currentIndex, lastIndex) && (
              <Icon name="checkmark" size={13} tone="primaryText" />
            )}
          </View>
        </Touch>
      ))}
    </View>
  );
}

export function StepTitle({ title, aside }: { title: string; aside?: string }) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 pb-2.5">
      <Text role="heading" variant="title" className="shrink">
        {title}
      </Text>
      {aside ? (
        <Text variant="caption" tone="muted">
          {aside}
        </Text>
      ) : null}
    </View>
  );
}
