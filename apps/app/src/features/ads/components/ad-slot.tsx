import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { navigate } from '../../../api';
import { NetworkAd } from '../../../platform/network-ad';
import { GUTTER, makeStyles, openLink, Text, Touchable } from '../../../ui';
import { useSponsors } from '../queries';

const BANNER_HEIGHT = 50;

const OWN_BANNERS = [
  { title: 'Sua voz conta', text: 'Vote com a comunidade toda semana.', open: () => navigate('Polls') },
  { title: 'Suba na guilda', text: 'Veja o que falta para a sua próxima patente.', open: () => navigate('Guild') },
];

const useStyles = makeStyles((colors) => ({
  slot: {
    height: BANNER_HEIGHT + 24,
    paddingTop: 4,
    paddingHorizontal: GUTTER,
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  banner: { height: BANNER_HEIGHT, justifyContent: 'center' },
}));

/** For the foot of a list that has no "+1". Its height never changes, so nothing moves under a thumb. */
export function AdSlot(): ReactElement {
  const styles = useStyles();
  const [draw] = useState(Math.random);
  const sponsors = useSponsors().data?.map(({ title, text, url }) => ({ title, text, open: () => openLink(url) }));
  const banners = sponsors?.length ? sponsors : OWN_BANNERS;
  const banner = banners[Math.floor(draw * banners.length)];
  return (
    <View role="complementary" aria-label="Publicidade" style={styles.slot}>
      <Text variant="small" tone="muted">
        Publicidade
      </Text>
      <NetworkAd>
        <Touchable role="link" onPress={() => banner?.open()} style={styles.banner}>
          <Text tone="accent" numberOfLines={1}>
            {banner?.title}
          </Text>
          <Text variant="small" numberOfLines={1}>
            {banner?.text}
          </Text>
        </Touchable>
      </NetworkAd>
    </View>
  );
}
