import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConnectionBanner } from '../components/ConnectionBanner';
import { PhotoPanel } from '../components/photo/PhotoPanel';
import { RecentTasks } from '../components/studio/RecentTasks';
import { ShootingAdvice } from '../components/studio/ShootingAdvice';
import { StudioHero } from '../components/studio/StudioHero';
import { Button } from '../components/ui/Button';
import { Checkbox } from '../components/ui/Checkbox';
import { LightStatusBar } from '../components/ui/LightStatusBar';
import { Text } from '../components/ui/Text';
import { color, radius, space } from '../constants/tokens';
import { setRightsConfirmed, useDraft } from '../stores/draft';

export function StudioScreen({ navigation }) {
  const { photo, rightsConfirmed } = useDraft();
  const { top } = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <View style={styles.screen}>
      <LightStatusBar />
      <ScrollView
        bounces={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > space.section)}
      >
        <StudioHero compact={Boolean(photo)} />
        <View style={styles.panel}>
          <View style={styles.start}>
            <ConnectionBanner />
            <PhotoPanel />
            <Checkbox
              label="I own this photo or may use it, and I won’t misrepresent the product."
              checked={rightsConfirmed}
              onToggle={() => setRightsConfirmed(!rightsConfirmed)}
            />
            {photo && (
              <Button
                large
                label="Continue"
                disabled={!rightsConfirmed}
                onPress={() => navigation.navigate('Goal')}
              />
            )}
            {photo && !rightsConfirmed && (
              <Text variant="caption" ink="textMuted" centered>
                Confirm your rights to the photo to continue.
              </Text>
            )}
          </View>
          <ShootingAdvice />
          <RecentTasks />
        </View>
      </ScrollView>
      {isScrolled && <View style={[styles.statusBarGround, { height: top }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: color.page },
  panel: {
    gap: space.section,
    marginTop: -radius.panel,
    paddingHorizontal: space.gutter,
    paddingVertical: space.xl,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
    backgroundColor: color.page,
  },
  start: { gap: space.md },
  statusBarGround: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: color.deep },
});
