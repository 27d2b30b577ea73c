import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import IconButton from '../../../components/IconButton.js';
import Row from '../../../components/Row.js';
import SwitchRow from '../../../components/SwitchRow.js';
import { useBusyAction } from '../../../components/use-busy-action.js';
import { useOpenUrl } from '../../../components/use-open-url.js';
import { mapColors, radii } from '../../../config/theme.js';
import { useFormat, useServices } from '../../../context/ServicesContext.js';
import { themedStyles } from '../../../context/ThemeContext.js';
import { isLocalOrFailed } from '../../../rules/receipts.js';
import { describeFindings, formatStretch } from './use-findings.js';

const ROWS_AT_A_TIME = 30;

/** What a check found. `onShow` is given the stretch, or the unchecked part, that was tapped. */
const Findings = ({ trace, findings, shown, onShow }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const { mapCheck } = useServices();
  const format = useFormat();
  const openUrl = useOpenUrl();
  const [rowCount, setRowCount] = useState(ROWS_AT_A_TIME);
  const { checkedAtMs, stretches, unchecked, isNarrowed } = findings;
  const canNarrow = isLocalOrFailed(trace) && stretches.length > 0;

  const [handleNarrow] = useBusyAction((isOn) =>
    isOn ? mapCheck.narrow(trace) : mapCheck.undoNarrowing(trace),
  );

  return (
    <>
      <View aria-live="polite" style={styles.summary}>
        <AppText variant="strong">{describeFindings(t, format, findings)}</AppText>
        <AppText variant="secondary">
          {t('mapCheck.checkedAt', { date: format.dateTime(checkedAtMs) })}
        </AppText>
      </View>
      {unchecked && (
        <Row
          icon="help-circle-outline"
          title={t('mapCheck.uncheckedLength', {
            length: formatStretch(format, unchecked.lengthM),
          })}
          onPress={() => onShow(unchecked)}
          style={styles.row}
        />
      )}
      {stretches.slice(0, rowCount).map((stretch, index) => (
        <Row
          key={stretch.fromSeq}
          leading={<View style={styles.swatch} />}
          title={formatStretch(format, stretch.lengthM)}
          detail={t('mapCheck.stretch', { number: index + 1 })}
          onPress={() => onShow(stretch)}
          style={[styles.row, stretch.fromSeq === shown?.fromSeq && styles.shownRow]}
          action={
            <IconButton
              role="link"
              icon="create-outline"
              label={t('mapCheck.openEditor', { number: index + 1 })}
              onPress={() => openUrl(mapCheck.editorUrl(stretch))}
            />
          }
        />
      ))}
      {stretches.length > rowCount && (
        <Button
          variant="secondary"
          label={t('mapCheck.showMore')}
          onPress={() => setRowCount(rowCount + ROWS_AT_A_TIME)}
        />
      )}
      {(canNarrow || isNarrowed) && (
        <SwitchRow
          label={t('mapCheck.onlyThese')}
          hint={t('mapCheck.onlyTheseHint')}
          value={isNarrowed}
          disabled={trace.uploadState === 'uploading'}
          onChange={handleNarrow}
        />
      )}
    </>
  );
};

const useStyles = themedStyles((colors) => ({
  summary: { gap: 2 },
  row: { backgroundColor: colors.screen },
  shownRow: { borderColor: colors.accent },
  swatch: {
    width: 20,
    height: 9,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: mapColors.darkCasing,
    backgroundColor: mapColors.unmapped,
  },
}));

export default Findings;
