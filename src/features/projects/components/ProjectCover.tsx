import type { Project } from '@aplomb/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { usePalette } from '../../../shared/ui';
import { StoredPicture } from '../../../shared/ui/files';

const HEIGHT = 'h-32 md:h-56';

function StreetDrawing(): ReactElement {
  const { accent } = usePalette();
  return (
    <View aria-hidden className={`${HEIGHT} bg-accent/10`}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 340 128"
        preserveAspectRatio="xMidYMax meet"
      >
        <G
          fill="none"
          stroke={accent}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path
            opacity={0.7}
            d="M116 66l54-40 54 40M128 58v70M212 58v70M190 40V28h12v21M142 128V90h22v38M178 90h22v20h-22zM189 90v20M161 56h18v18h-18z"
          />
          <Path
            opacity={0.3}
            d="M44 128V52h62v76M56 66h13v15H56zM81 66h13v15H81zM56 95h13v15H56zM81 95h13v15H81zM256 128V92M256 108a21 21 0 1 1 .1 0M294 128v-18M294 116a12 12 0 1 1 .1 0"
          />
        </G>
      </Svg>
    </View>
  );
}

/** The project's photo, or a drawing while there is none on this phone. */
export function ProjectCover({
  project: { id, coverPhotoKey },
}: {
  project: Project;
}): ReactElement {
  if (!coverPhotoKey) {
    return <StreetDrawing />;
  }
  return (
    <StoredPicture
      projectId={id}
      fileKey={coverPhotoKey}
      className={HEIGHT}
      fallback={<StreetDrawing />}
    />
  );
}
