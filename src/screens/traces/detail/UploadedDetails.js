import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';

const Detail = ({ label, value }) =>
  value !== '' && (
    <View style={styles.detail}>
      <AppText variant="secondary">{label}</AppText>
      <AppText>{value}</AppText>
    </View>
  );

/** The details that went with an upload. They can no longer be changed from here. */
const UploadedDetails = ({ trace }) => {
  const { t } = useTranslation();
  return (
    <Card title={t('traces.form.sentTitle')}>
      <Detail label={t('traces.form.description')} value={trace.description} />
      <Detail label={t('traces.form.tags')} value={trace.tags.join(', ')} />
      <Detail
        label={t('common.visibility.label')}
        value={t(`common.visibility.names.${trace.visibility}`)}
      />
      {trace.remoteStatus !== 'gone' && (
        <AppText variant="caption">{t('traces.form.sentHint')}</AppText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  detail: { gap: 2 },
});

export default UploadedDetails;
