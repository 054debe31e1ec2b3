import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Svg } from 'react-native-svg';

import { Text } from '../../../components';
import { createStyles, radii, shadows, spacing } from '../../../theme';
import { RatingIcon } from '../../rating/RatingIcon';
import { CARD_GAP, CARD_SIZE, fitCards } from './fitCards';
import { BagArtwork, CartonArtwork, JarArtwork } from './PackageArtwork';

const CARDS = [
  { name: 'oatDrink', brand: 'Nordhafer', rating: 'green', tilt: '-3deg', Artwork: CartonArtwork },
  { name: 'pesto', brand: 'Casa Verde', rating: 'yellow', tilt: '2deg', Artwork: JarArtwork },
  { name: 'crisps', brand: 'Knusper', rating: 'red', tilt: '-2deg', Artwork: BagArtwork },
] as const;

const ARTWORK_SIZE = 58;

/** Up to three rated products, fitted into the space that the rest of the screen leaves. */
export function WelcomeIllustration(): ReactNode {
  const styles = useStyles();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const { cardCount, scale } = fitCards(frame, CARDS.length);

  return (
    <View aria-hidden onLayout={(event) => setFrame(event.nativeEvent.layout)} style={styles.frame}>
      <View style={[styles.cards, { transform: [{ scale }] }]}>
        {CARDS.slice(0, cardCount).map((card) => (
          <ProductCard key={card.name} {...card} />
        ))}
      </View>
    </View>
  );
}

function ProductCard({ name, brand, rating, tilt, Artwork }: (typeof CARDS)[number]): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={[styles.card, { transform: [{ rotate: tilt }] }]}>
      <View style={styles.artwork}>
        <Svg width={ARTWORK_SIZE} height={ARTWORK_SIZE} viewBox="0 0 100 100">
          <Artwork />
        </Svg>
      </View>
      <View style={styles.title}>
        <Text variant="eyebrow" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1}>
          {brand}
        </Text>
        <Text variant="rowTitle" numberOfLines={1} maxFontSizeMultiplier={1}>
          {t(`auth.welcome.products.${name}`)}
        </Text>
      </View>
      <RatingIcon rating={rating} size={36} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', minHeight: spacing.sm },
  cards: { position: 'absolute', gap: CARD_GAP },
  card: {
    ...CARD_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: 10,
    paddingEnd: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  artwork: { borderRadius: radii.md, backgroundColor: colors.imageBackground },
  title: { flex: 1 },
}));
