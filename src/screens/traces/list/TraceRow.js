import { memo } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/AppText.js';
import Icon from '../../../components/Icon.js';
import Touchable from '../../../components/Touchable.js';
import TrackOutline from '../../../components/TrackOutline.js';
import { iconSizes, radii, space } from '../../../config/theme.js';
import { useFormat } from '../../../context/ServicesContext.js';
import { themedStyles, useColors } from '../../../context/ThemeContext.js';
import UploadProgress from '../UploadProgress.js';
import UploadStatusChip from '../UploadStatusChip.js';
import { useUploadError } from '../use-upload-error.js';
import { useRowLines } from './use-row-lines.js';

/** A trace in the list. Given `isSelected`, it is a checkbox. */
const TraceRow = ({ trace, isSelected, onPress }) => {
  const colors = useColors();
  const styles = useStyles();
  const format = useFormat();
  const describeFailure = useUploadError();
  const { lead, description, aside } = useRowLines(trace);
  const isCheckbox = isSelected !== undefined;
  const isUploading = trace.uploadState === 'uploading';

  return (
    <Touchable
      testID="trace-row"
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      disabled={isCheckbox && isUploading}
      onPress={() => onPress(trace)}
      style={[styles.row, isSelected && styles.selected]}
    >
      <View style={styles.summary}>
        <TrackOutline lines={trace.outline} />
        <View style={styles.words}>
          <View style={styles.heading}>
            <View style={styles.words}>
              <AppText variant="strong" numberOfLines={2}>
                {lead}
              </AppText>
              {description && (
                <AppText variant="secondary" color={colors.text} numberOfLines={1}>
                  {description}
                </AppText>
              )}
              <AppText variant="secondary">{aside}</AppText>
            </View>
            {isCheckbox && (
              <Icon
                name={isSelected ? 'checkbox' : 'square-outline'}
                size={iconSizes.bar}
                color={isSelected ? colors.accent : colors.textFaint}
              />
            )}
          </View>
          <View style={styles.facts}>
            <AppText variant="secondary" color={colors.text} style={styles.figures}>
              {`${format.distance(trace.distanceM)} · ${format.roundDuration(trace.durationS)}`}
            </AppText>
            <UploadStatusChip trace={trace} />
          </View>
        </View>
      </View>
      {isUploading && <UploadProgress traceId={trace.id} />}
      {trace.uploadState === 'failed' && trace.uploadHold === null && (
        <AppText variant="secondary" color={colors.error} numberOfLines={3}>
          {describeFailure(trace)}
        </AppText>
      )}
    </Touchable>
  );
};

const useStyles = themedStyles((colors) => ({
  row: {
    gap: space.sm,
    padding: 12,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent },
  summary: { flexDirection: 'row', gap: 12 },
  heading: { flexDirection: 'row', gap: space.xs },
  words: { flex: 1, gap: 2 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
  figures: { flexShrink: 1 },
}));

export default memo(TraceRow);
