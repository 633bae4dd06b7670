import { useState } from 'react';
import { View } from 'react-native';
import type { Attachment } from '@/lib/api/upload';
import { Icon } from './icon';
import { AttachedPicture } from './picture';
import { Touch } from './touch';

const DEFAULT_ASPECT_RATIO = 16 / 10;
/** A taller image is letterboxed, so that the text below it stays within reach. */
const MIN_ASPECT_RATIO = 2 / 3;

interface Props {
  image: Attachment;
  label: string;
  restricted?: boolean;
  onOpen?: () => void;
}

/** A full-width image that is never cropped. */
export function Poster({ image, label, restricted, onOpen }: Props) {
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  return (
    <Touch aria-label={label} disabled={!onOpen} onPress={onOpen}>
      <View style={{ aspectRatio }}>
        <AttachedPicture
          image={image}
          size="medium"
          restricted={restricted}
          contentFit="contain"
          onLoad={({ source }) =>
            setAspectRatio(Math.max(MIN_ASPECT_RATIO, source.width / source.height))
          }
          className="flex-1 rounded-card bg-fill"
        />
        {onOpen && (
          <View className="absolute bottom-2 end-2 rounded-full bg-night p-1.5">
            <Icon name="expand-outline" size={16} tone="paper" />
          </View>
        )}
      </View>
    </Touch>
  );
}
