import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import AppText from '../../components/AppText.js';
import Banner from '../../components/Banner.js';
import BrandMark from '../../components/BrandMark.js';
import Button from '../../components/Button.js';
import Centred from '../../components/Centred.js';
import LanguagePill from '../../components/LanguagePill.js';
import LocationDisclosure from '../../components/LocationDisclosure.js';
import Screen from '../../components/Screen.js';
import TextLink from '../../components/TextLink.js';
import { useBusyAction } from '../../components/use-busy-action.js';
import { sizes, space } from '../../config/theme.js';
import { useServices } from '../../context/ServicesContext.js';
import { useColors } from '../../context/ThemeContext.js';
import OngoingRecording from './OngoingRecording.js';
import SessionNotice from './SessionNotice.js';

const Welcome = () => {
  const colors = useColors();
  const { t } = useTranslation();
  const isShort = useWindowDimensions().height < sizes.shortScreen;
  return (
    <Centred style={styles.welcome}>
      <BrandMark size={isShort ? 64 : 132} />
      <AppText role="heading" variant="display" isCentered maxFontSizeMultiplier={1.2}>
        {t('auth.appName')}
      </AppText>
      <AppText color={colors.textSecondary} isCentered style={styles.purpose}>
        {t('auth.purpose')}
      </AppText>
    </Centred>
  );
};

const PrivacyLink = () => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <TextLink label={t('recorder.disclosure.title')} onPress={() => setIsOpen(true)} />
      <LocationDisclosure visible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
};

const SignInScreen = () => {
  const { t } = useTranslation();
  const { auth, ownerId } = useServices();
  const hasSessionEnded = ownerId !== null;
  const [handleSignIn, isSigningIn] = useBusyAction(auth.signIn);

  return (
    <Screen
      contentStyle={styles.column}
      footer={
        <>
          {auth.mustLogOut() && (
            <AppText variant="caption" isCentered>
              {t('auth.logsOutFirst')}
            </AppText>
          )}
          <Button label={t('auth.signIn')} isBusy={isSigningIn} onPress={handleSignIn} />
        </>
      }
    >
      <View style={styles.top}>
        <PrivacyLink />
        <LanguagePill />
      </View>
      <SessionNotice />
      {hasSessionEnded && <OngoingRecording />}
      <Welcome />
      <Banner icon="battery-half-outline" message={t('auth.batteryNote')} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  column: { gap: space.sm, paddingTop: space.sm },
  top: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  welcome: { padding: 0 },
  purpose: { width: '100%', paddingHorizontal: space.sm },
});

export default SignInScreen;
