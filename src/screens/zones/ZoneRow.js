import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton.js';
import Row from '../../components/Row.js';
import StatusChip from '../../components/StatusChip.js';
import { useFormat } from '../../context/ServicesContext.js';
import { useColors } from '../../context/ThemeContext.js';

const ZoneRow = ({ zone, name, onEdit, onDelete }) => {
  const colors = useColors();
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row
      icon="shield-checkmark-outline"
      title={name}
      detail={t('zones.radiusOf', { radius: format.length(zone.radiusM) })}
      accessibilityHint={t('zones.editor.editTitle')}
      onPress={onEdit}
      action={
        <IconButton
          icon="trash-outline"
          color={colors.error}
          label={t('zones.remove.action', { name })}
          onPress={onDelete}
        />
      }
    >
      {!zone.hasPublishingCircle && <StatusChip tone="warning" label={t('zones.circleOff')} />}
    </Row>
  );
};

export default ZoneRow;
