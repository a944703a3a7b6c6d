import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { getSymbolColourOn } from './theme/colour';
import { smallLeafShape } from './theme/tokens';

/** The child's initial on a leaf of their colour. Hidden from screen readers. */
export function ChildAvatar({ name, colour }: { name: string; colour: string }) {
  const [initial] = [...name.trim().toUpperCase()];
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: colour }]}>
      <AppText
        variant="title"
        allowFontScaling={false}
        style={{ color: getSymbolColourOn(colour) }}
      >
        {initial}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    ...smallLeafShape,
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
