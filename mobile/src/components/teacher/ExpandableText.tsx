import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';

const COLLAPSED_LINE_COUNT = 3;

/** Shows the first lines of `text`, with a More button only if they do not hold all of it. */
export function ExpandableText({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const [visibleHeight, setVisibleHeight] = useState(0);
  const [fullHeight, setFullHeight] = useState(0);
  // Equal texts can measure a fraction of a point apart.
  const isTruncated = Math.floor(fullHeight) > Math.ceil(visibleHeight);

  return (
    <View>
      <View style={styles.clip}>
        <Text
          testID="full-text"
          aria-hidden
          style={styles.measuredCopy}
          onLayout={({ nativeEvent }) => setFullHeight(nativeEvent.layout.height)}
        >
          {text}
        </Text>
        <Text
          style={styles.text}
          numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}
          onLayout={({ nativeEvent }) => setVisibleHeight(nativeEvent.layout.height)}
        >
          {text}
        </Text>
      </View>
      {(isTruncated || isExpanded) && (
        <Button
          variant="link"
          label={t(isExpanded ? 'teacher.profile.less' : 'teacher.profile.more')}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { writingDirection: 'auto' },
  clip: { overflow: 'hidden' },
  measuredCopy: { position: 'absolute', start: 0, end: 0, opacity: 0 },
  toggle: { alignSelf: 'flex-start', justifyContent: 'flex-start', marginVertical: -SPACING.sm },
});
