import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { CallVideoProps } from '@/adapters/calls';
import { getAdapters } from '@/adapters/registry';

interface LabelledVideoProps extends CallVideoProps {
  label: string;
  style: StyleProp<ViewStyle>;
}

export function CallVideo({ label, style, ...videoProps }: LabelledVideoProps): ReactElement {
  const { VideoView } = getAdapters().calls;
  return (
    <View accessible role="img" aria-label={label} style={style}>
      <VideoView {...videoProps} />
    </View>
  );
}
