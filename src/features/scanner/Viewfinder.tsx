import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, radii, spacing } from '../../theme';
import { CameraPill } from './CameraPill';

const MIN_HEIGHT_FOR_FRAME = 64;
const MIN_HEIGHT_FOR_HINT = 220;

/** The aiming frame. It gives way to the product card and the keyboard. */
export function Viewfinder({ isPaused }: { isPaused: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [height, setHeight] = useState(Infinity);

  return (
    <View onLayout={(event) => setHeight(event.nativeEvent.layout.height)} style={styles.area}>
      {height >= MIN_HEIGHT_FOR_FRAME && (
        <View style={[styles.frame, isPaused && styles.pausedFrame]} />
      )}
      {height >= MIN_HEIGHT_FOR_HINT && !isPaused && (
        <View style={styles.hint}>
          <CameraPill label={t('scanner.aimHint')} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'none',
  },
  frame: {
    flexShrink: 1,
    width: '84%',
    height: 180,
    marginVertical: spacing.md,
    borderWidth: 3,
    borderColor: colors.onCamera,
    borderRadius: radii.lg,
  },
  pausedFrame: { borderColor: colors.cameraBorder },
  hint: { marginVertical: spacing.md },
}));
