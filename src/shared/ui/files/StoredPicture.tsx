import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Icon, Spinner } from '../components/Icon';
import { useFileUri } from './useFileUri';

interface Props {
  projectId: string;
  fileKey: string;
  /** For screen readers, which skip a picture that has none. */
  label?: string;
  /** Gives the picture its size and corners. */
  className?: string;
  resizeMode?: 'cover' | 'contain';
  /** Shown until the picture is on the phone. */
  fallback?: ReactNode;
}

function MissingPicture({ hasFailed }: { hasFailed: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      aria-label={t(hasFailed ? 'files.pictureMissing' : 'common.loading')}
      className="flex-1 items-center justify-center"
    >
      {hasFailed ? <Icon icon={ImageOff} tone="muted" /> : <Spinner />}
    </View>
  );
}

export function StoredPicture({
  projectId,
  fileKey,
  label,
  className = '',
  resizeMode = 'cover',
  fallback,
}: Props): ReactElement {
  const { data: uri, errorUpdateCount } = useFileUri(projectId, fileKey);
  return (
    <View className={`overflow-hidden bg-muted ${className}`}>
      {uri ? (
        <Image
          source={{ uri }}
          accessible={label !== undefined}
          aria-label={label}
          resizeMode={resizeMode}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        (fallback ?? <MissingPicture hasFailed={errorUpdateCount > 0} />)
      )}
    </View>
  );
}
