import { splitTags } from '@treadline/contract/trace-details.js';
import { useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import FieldNote from '../../../components/FieldNote.js';
import Row from '../../../components/Row.js';
import TextField from '../../../components/TextField.js';
import VisibilitySheet from '../../../components/VisibilitySheet.js';
import { radii } from '../../../config/theme.js';
import { themedStyles } from '../../../context/ThemeContext.js';
import DescriptionField from '../DescriptionField.js';
import Suggestions from '../Suggestions.js';
import { useRecentDetails } from '../use-recent-details.js';
import KeepOnPhoneSwitch from './KeepOnPhoneSwitch.js';
import { useDetailsForm } from './use-details-form.js';

// A field is scrolled into view as it gains focus, so one that has it must lose it first.
const refocus = (input) => {
  input?.blur();
  input?.focus();
};

/**
 * What goes to OpenStreetMap beside the file. `ref.current.submit()` resolves to whether it is fit
 * to go, and if not, takes the user to the field at fault.
 */
const DetailsForm = ({ trace, ref }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const { fields, errors, change, submit } = useDetailsForm(trace);
  const recent = useRecentDetails();
  const descriptionInput = useRef(null);
  const tagsInput = useRef(null);
  const [isChoosingVisibility, setIsChoosingVisibility] = useState(false);
  const tags = splitTags(fields.tags);
  const isLocked = trace.uploadState === 'uploading';

  useImperativeHandle(ref, () => ({
    submit: async () => {
      const faultyField = await submit();
      if (faultyField === 'description') refocus(descriptionInput.current);
      if (faultyField === 'tags') refocus(tagsInput.current);
      if (faultyField === 'visibility') setIsChoosingVisibility(true);
      return faultyField === undefined;
    },
  }));

  return (
    <Card title={t('traces.form.title')}>
      <DescriptionField
        ref={descriptionInput}
        value={fields.description}
        recent={recent.descriptions}
        error={errors.description}
        readOnly={isLocked}
        onChange={(description) => change({ description })}
      />
      <TextField
        ref={tagsInput}
        label={t('traces.form.tags')}
        hint={t('traces.form.tagsHint')}
        value={fields.tags}
        error={errors.tags}
        readOnly={isLocked}
        autoCapitalize="none"
        returnKeyType="done"
        onChangeText={(text) => change({ tags: text })}
      />
      <Suggestions
        label={t('traces.form.recentTags')}
        icon="add"
        values={isLocked ? [] : recent.tags.filter((tag) => !tags.includes(tag))}
        onChoose={(tag) => change({ tags: [...tags, tag].join(', ') })}
      />
      <View style={styles.field}>
        <AppText variant="label">{t('common.visibility.label')}</AppText>
        <Row
          accessibilityHint={t('traces.form.visibilityHint')}
          title={t(`common.visibility.names.${fields.visibility}`)}
          detail={t(`common.visibility.exposes.${fields.visibility}`)}
          disabled={isLocked}
          onPress={() => setIsChoosingVisibility(true)}
          style={[styles.choice, errors.visibility && styles.invalid]}
        />
        <FieldNote error={errors.visibility} />
      </View>
      <KeepOnPhoneSwitch trace={trace} />
      <VisibilitySheet
        visible={isChoosingVisibility}
        title={t('common.visibility.label')}
        value={fields.visibility}
        error={errors.visibility}
        onChange={(visibility) => change({ visibility })}
        onClose={() => setIsChoosingVisibility(false)}
      />
    </Card>
  );
};

const useStyles = themedStyles((colors) => ({
  field: { gap: 6 },
  choice: {
    borderRadius: radii.field,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.fieldFill,
  },
  invalid: { borderColor: colors.error },
}));

export default DetailsForm;
