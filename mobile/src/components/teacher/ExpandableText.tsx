import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BadgeAction } from '@/components/translation/TranslationBadge';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';

const COLLAPSED_LINE_COUNT = 3;

interface ExpandableTextProps extends PropsWithChildren {
  text: string;
}

/** Shows the first lines of `text`, above `children` and a More button if they are not all. */
export function ExpandableText({ text, children }: ExpandableTextProps): ReactElement {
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
      <Row isWrapping style={styles.footer}>
        {children}
        {(isTruncated || isExpanded) && (
          <BadgeAction
            label={t(isExpanded ? 'teacher.profile.less' : 'teacher.profile.more')}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { writingDirection: 'auto' },
  clip: { overflow: 'hidden' },
  measuredCopy: { position: 'absolute', start: 0, end: 0, opacity: 0 },
  footer: {
    justifyContent: 'space-between',
    marginTop: SPACING.xs,
    columnGap: SPACING.lg,
    rowGap: SPACING.md,
  },
});
