import type { GoalProgress } from '@bank/domain/simulator/goalProgress';
import { mdiArrowDown, mdiArrowUp, mdiPencilOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';

interface GoalControlsProps {
  progress: GoalProgress;
  index: number;
  goalCount: number;
  onMove: (toIndex: number) => void;
  onBuy: () => void;
}

export function GoalControls({ progress, index, goalCount, onMove, onBuy }: GoalControlsProps) {
  const navigation = useNavigation();
  const { id: goalId, childId, name } = progress.goal;
  return (
    <View style={styles.controls}>
      {progress.isReached && (
        <Button
          label="Record purchase"
          accessibilityLabel={`Record purchase of ${name}`}
          onPress={onBuy}
        />
      )}
      <View style={styles.iconButtons}>
        {goalCount > 1 && (
          <>
            <IconButton
              icon={mdiArrowUp}
              label={`Move ${name} up`}
              disabled={index === 0}
              onPress={() => onMove(index - 1)}
            />
            <IconButton
              icon={mdiArrowDown}
              label={`Move ${name} down`}
              disabled={index === goalCount - 1}
              onPress={() => onMove(index + 1)}
            />
          </>
        )}
        <IconButton
          icon={mdiPencilOutline}
          label={`Edit ${name}`}
          onPress={() => navigation.navigate('GoalForm', { childId, goalId })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', marginTop: 'auto' },
  iconButtons: { flexDirection: 'row', marginStart: 'auto' },
});
