import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { useIsLargeText } from '../common/window-hooks';

interface EntryCardProps {
  title: string;
  caption: string;
  thumbnail: ReactNode;
  /** What a screen reader adds after the title and caption. */
  accessibilityDetail?: string;
  onPress(): void;
  onOpenMenu(): void;
  children?: ReactNode;
}

/** The frame of a card in Project List. */
export function EntryCard({
  title,
  caption,
  thumbnail,
  accessibilityDetail,
  onPress,
  onOpenMenu,
  children,
}: EntryCardProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View>
      <Pressable
        role="button"
        aria-label={[title, caption, accessibilityDetail].filter(Boolean).join(', ')}
        onPress={() => onPress()}
        onLongPress={() => onOpenMenu()}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <Card variant="bordered" style={styles.card}>
          <View style={styles.heading}>
            {!isLargeText && thumbnail}
            <View style={styles.texts}>
              <AppText variant="subheading" numberOfLines={2}>
                {title}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {caption}
              </AppText>
            </View>
          </View>
          {children}
        </Card>
      </Pressable>
      {/* A sibling of the card's button, so that a screen reader can reach it. */}
      <View style={styles.menuButton}>
        <IconButton
          icon="ellipsis-horizontal"
          label={`Actions for ${title}`}
          color="textSecondary"
          onPress={onOpenMenu}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingRight: spacing.xxl },
  texts: { flex: 1, gap: 1 },
  menuButton: { position: 'absolute', top: 19, right: spacing.xs },
  pressed: { opacity: 0.7 },
});
