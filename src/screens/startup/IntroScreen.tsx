import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';

import { finishIntro } from '@/application/settings';
import { Button } from '@/components/common/Button';
import { Coverable } from '@/components/common/Coverable';
import { Gradient } from '@/components/common/Gradient';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { t } from '@/i18n';
import { showImportOutcome } from '@/screens/settings/components/showImportOutcome';
import type { Outcome } from '@/screens/settings/dataFlows';
import { importData } from '@/screens/settings/importFlow';
import { radius, space } from '@/theme/metrics';
import { motion } from '@/theme/motion';
import { themedStyles } from '@/theme/theme';

const CARDS = [
  { key: 'habits', icon: 'flame' },
  { key: 'journal', icon: 'moon' },
  { key: 'privacy', icon: 'lock-closed' },
] as const;
const LAST_PAGE = CARDS.length - 1;
const SWIPE_TO_TURN = 50;

async function leaveWith(outcome: Outcome): Promise<void> {
  if (outcome.kind === 'done') await finishIntro();
  showImportOutcome(outcome);
}

export function IntroScreen(): ReactElement {
  const styles = useStyles();
  const [page, setPage] = useState(0);
  const position = useSharedValue(0);
  const drag = useSharedValue(0);
  const slide = useAnimatedStyle(() => ({
    left: `${-100 * position.get()}%`,
    transform: [{ translateX: drag.get() }],
  }));

  function turnBy(step: number): void {
    const next = Math.min(LAST_PAGE, Math.max(0, page + step));
    setPage(next);
    position.set(withTiming(next, motion.slow));
    drag.set(withTiming(0, motion.slow));
  }
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-space.snug, space.snug])
    .onUpdate(({ translationX }) => drag.set(translationX))
    .onEnd(({ translationX }) =>
      turnBy(Math.abs(translationX) > SWIPE_TO_TURN ? -Math.sign(translationX) : 0),
    );

  return (
    <SafeAreaView role="main" style={styles.screen}>
      <View style={styles.column}>
        <Row style={styles.shortcuts}>
          <Button
            kind="plain"
            label={t('intro.restore')}
            style={styles.restore}
            onPress={() => importData(leaveWith)}
          />
          <Button kind="plain" testID="intro-skip" label={t('intro.skip')} onPress={finishIntro} />
        </Row>
        <GestureDetector gesture={swipe} touchAction="pan-y">
          <View style={styles.window} collapsable={false}>
            <Animated.View style={[styles.strip, slide]}>
              {CARDS.map(({ key, icon }, place) => (
                <Coverable key={key} style={styles.page} isCovered={place !== page}>
                  <Gradient style={styles.card}>
                    <ScrollView tabIndex={0} contentContainerStyle={styles.words}>
                      <Icon name={icon} size={72} tone="onGradient" />
                      <Text
                        variant="greeting"
                        tone="onGradient"
                        centered
                        role="heading"
                        aria-level={1}
                      >
                        {t(`intro.${key}.title`)}
                      </Text>
                      <Text tone="onGradient" centered>
                        {t(`intro.${key}.body`)}
                      </Text>
                      {place === 0 && (
                        <Text variant="caption" tone="onGradient" centered>
                          {t('intro.movingIn')}
                        </Text>
                      )}
                    </ScrollView>
                  </Gradient>
                </Coverable>
              ))}
            </Animated.View>
          </View>
        </GestureDetector>
        <Row
          accessible
          role="img"
          aria-label={t('intro.page', { page: page + 1, pages: CARDS.length })}
          style={styles.dots}
        >
          {CARDS.map(({ key }, place) => (
            <View key={key} style={[styles.dot, place === page && styles.currentDot]} />
          ))}
        </Row>
        <Button
          label={t(page === LAST_PAGE ? 'intro.start' : 'intro.next')}
          style={styles.next}
          onPress={() => (page === LAST_PAGE ? finishIntro() : turnBy(1))}
        />
      </View>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.page },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: 520,
    maxHeight: 720,
    gap: space.snug,
    paddingVertical: space.md,
  },
  shortcuts: { justifyContent: 'space-between', marginHorizontal: space.md },
  restore: { flexShrink: 1 },
  window: { flex: 1, overflow: 'hidden' },
  strip: { flex: 1, flexDirection: 'row', width: `${CARDS.length * 100}%` },
  page: { flex: 1, paddingHorizontal: space.md },
  card: { flex: 1, borderRadius: radius.greeting },
  words: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.snug,
    padding: space.lg,
  },
  dots: { justifyContent: 'center' },
  dot: { width: 8, height: 8, borderRadius: radius.round, backgroundColor: colors.outline },
  currentDot: { width: 24, backgroundColor: colors.accent },
  next: { marginHorizontal: space.md },
}));
