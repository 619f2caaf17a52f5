import { PDF_MIME_TYPE } from '@aplomb/core';
import { skipToken, useQuery } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { DEVICE } from '../../application/tokens';
import { cacheKeys } from '../cacheKeys';
import { Icon } from '../components/Icon';
import { useService } from '../hooks/useService';
import { useFileUri } from './useFileUri';

interface Props {
  projectId: string;
  fileKey: string;
  mimeType: string;
  /** For screen readers, which skip a thumbnail that has none. */
  label?: string;
  /** Gives the thumbnail its size. */
  className?: string;
}

/** A picture, or a PDF's first page. An icon stands in until then, and for a PDF that cannot be drawn. */
export function FileThumbnail({
  projectId,
  fileKey,
  mimeType,
  label,
  className = 'h-16 w-12',
}: Props): ReactElement {
  const { pdfPreviewer } = useService(DEVICE);
  const isPdf = mimeType === PDF_MIME_TYPE;
  const { data: fileUri } = useFileUri(projectId, fileKey);
  const { data: pageUri } = useQuery({
    queryKey: cacheKeys.thumbnail(fileKey),
    queryFn:
      isPdf && fileUri ? () => pdfPreviewer.drawFirstPage(fileUri) : skipToken,
  });
  const uri = isPdf ? pageUri : fileUri;

  return (
    <View
      className={`items-center justify-center overflow-hidden rounded-lg border border-border bg-muted ${className}`}
    >
      {uri ? (
        <Image
          source={{ uri }}
          accessible={label !== undefined}
          aria-label={label}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon icon={FileText} tone="muted" />
      )}
    </View>
  );
}
