import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import mobileAds, {
  AdsConsent,
  BannerAd,
  BannerAdSize,
  MaxAdContentRating,
  TestIds,
} from 'react-native-google-mobile-ads';

declare const process: { env: { ADMOB_UNIT_ANDROID?: string; ADMOB_UNIT_IOS?: string } };

/** Written into the bundle by babel.config.js. A release without one shows sponsors only. */
const RELEASE_UNIT = Platform.OS === 'ios' ? process.env.ADMOB_UNIT_IOS : process.env.ADMOB_UNIT_ANDROID;
const UNIT = __DEV__ ? TestIds.BANNER : RELEASE_UNIT;

async function prepare(): Promise<boolean> {
  if (!UNIT || !(await AdsConsent.gatherConsent()).canRequestAds) return false;
  await mobileAds().setRequestConfiguration({ maxAdContentRating: MaxAdContentRating.T });
  await mobileAds().initialize();
  return true;
}

let prepared: Promise<boolean> | undefined;

/** A non-personalised AdMob banner. Its children show until it has filled, and for good if it does not. */
export function NetworkAd({ children }: { children: ReactNode }): ReactElement {
  const [isAllowed, setAllowed] = useState(false);
  const [isFilled, setFilled] = useState(false);
  useEffect(() => void (prepared ??= prepare().catch(() => false)).then(setAllowed), []);
  return (
    <>
      {isAllowed && UNIT ? (
        <View style={{ alignItems: 'center', position: isFilled ? 'relative' : 'absolute' }}>
          <BannerAd
            unitId={UNIT}
            size={BannerAdSize.BANNER}
            requestOptions={{ requestNonPersonalizedAdsOnly: true }}
            onAdLoaded={() => setFilled(true)}
          />
        </View>
      ) : null}
      {!isFilled && children}
    </>
  );
}
