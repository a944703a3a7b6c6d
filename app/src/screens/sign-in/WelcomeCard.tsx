import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { LeafCard } from '../../ui/LeafCard';
import { Plant } from '../../ui/Plant';
import { spacing } from '../../ui/theme/tokens';

const PLANT_PROGRESS_VALUES = [0, 0.2, 0.65, 1];

export function WelcomeCard() {
  return (
    <LeafCard tinted style={styles.card}>
      <AppText variant="heading">Watch their savings grow</AppText>
      <AppText tone="muted">
        A pretend bank that you run for your children, with pocket money and interest that you set.
      </AppText>
      <View style={styles.plants}>
        {PLANT_PROGRESS_VALUES.map((progress) => (
          <View key={progress} style={styles.plant}>
            <Plant progress={progress} size={120} />
          </View>
        ))}
      </View>
    </LeafCard>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.xl,
    paddingBottom: 0,
    overflow: 'hidden',
  },
  plants: { flexDirection: 'row', marginBottom: -spacing.xs },
  plant: { width: '25%', alignItems: 'center' },
});
