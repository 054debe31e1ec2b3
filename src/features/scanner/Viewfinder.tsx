import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, radii, spacing } from '../../theme';
import { CameraPill } from './CameraPill';

const MIN_HEIGHT_FOR_FRAME = 64;
const MIN_HEIGHT_FOR_HINT = 310;

/** The aiming frame. It shrinks when the product card or the keyboard needs the height. */
export function Viewfinder({ isPaused }: { isPaused: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [height, setHeight] = useState(Infinity);

  return (
    <View onLayout={(event) => setHeight(event.nativeEvent.layout.height)} style={styles.area}>
      <View style={styles.margin} />
      {height >= MIN_HEIGHT_FOR_FRAME && (
        <View style={[styles.frame, isPaused && styles.pausedFrame]} />
      )}
      <View style={styles.margin}>
        {height >= MIN_HEIGHT_FOR_HINT && !isPaused && <CameraPill label={t('scanner.aimHint')} />}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  area: { flex: 1, alignItems: 'center', paddingHorizontal: spacing.gutter, pointerEvents: 'none' },
  margin: { flex: 1, flexDirection: 'row', alignItems: 'flex-start' },
  frame: {
    flexShrink: 1,
    width: '84%',
    height: 180,
    marginVertical: 14,
    borderWidth: 3,
    borderColor: colors.onCamera,
    borderRadius: radii.lg,
  },
  pausedFrame: { borderColor: colors.cameraBorder },
}));
