import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import BrandMark from '../../components/BrandMark.js';
import Row from '../../components/Row.js';
import Screen from '../../components/Screen.js';
import { useOpenUrl } from '../../components/use-open-url.js';
import { space } from '../../config/theme.js';
import { useMapKit } from '../../context/MapContext.js';
import { useServices } from '../../context/ServicesContext.js';
import Section from './Section.js';

const PRIVACY_ICONS = {
  phone: 'phone-portrait-outline',
  uploads: 'cloud-upload-outline',
  server: 'server-outline',
  maps: 'map-outline',
  crashes: 'bug-outline',
  limits: 'warning-outline',
};

/** Each credit once, with the styles that it is for. */
const listCredits = (mapStyles) => {
  const byText = new Map();
  for (const [id, { credits }] of Object.entries(mapStyles)) {
    for (const { text, url } of credits) {
      byText.set(text, { text, url, styleIds: [...(byText.get(text)?.styleIds ?? []), id] });
    }
  }
  return [...byText.values()];
};

const AboutScreen = () => {
  const { t } = useTranslation();
  const { config } = useServices();
  const { mapStyles } = useMapKit();
  const openUrl = useOpenUrl();

  const nameStyles = (ids) =>
    ids.length === Object.keys(mapStyles).length
      ? t('settings.about.everyStyle')
      : ids.map((id) => t(`map.styles.names.${id}`)).join(', ');

  return (
    <Screen title={t('settings.about.title')}>
      <View style={styles.identity}>
        <BrandMark size={72} />
        <AppText variant="figure">{t('auth.appName')}</AppText>
        <AppText variant="secondary">
          {t('settings.about.version', { version: config.appVersion })}
        </AppText>
      </View>
      <AppText variant="secondary" isCentered>
        {t('settings.about.independence')}
      </AppText>
      <Section title={t('settings.about.privacy')}>
        {Object.entries(PRIVACY_ICONS).map(([topic, icon]) => (
          <Row
            key={topic}
            isPlain
            icon={icon}
            title={t(`settings.about.topics.${topic}`)}
            detail={t(`settings.about.facts.${topic}`)}
          />
        ))}
        <Row
          isPlain
          role="link"
          icon="document-text-outline"
          title={t('recorder.disclosure.policy')}
          onPress={() => openUrl(config.privacyPolicyUrl)}
        />
      </Section>
      <Section title={t('map.credits')}>
        {listCredits(mapStyles).map(({ text, url, styleIds }) => (
          <Row
            key={text}
            isPlain
            role="link"
            title={text}
            detail={nameStyles(styleIds)}
            onPress={() => openUrl(url)}
          />
        ))}
      </Section>
    </Screen>
  );
};

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: space.xs, paddingTop: space.sm },
});

export default AboutScreen;
