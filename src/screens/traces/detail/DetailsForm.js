import { splitTags } from '@treadline/contract/trace-details.js';
import { useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import FieldNote from '../../../components/FieldNote.js';
import TextField from '../../../components/TextField.js';
import VisibilitySheet from '../../../components/VisibilitySheet.js';
import Wrap from '../../../components/Wrap.js';
import DescriptionField from '../DescriptionField.js';
import Suggestions from '../Suggestions.js';
import { useRecentDetails } from '../use-recent-details.js';
import VisibilityPicker from './VisibilityPicker.js';

/** At normal text size. With less than this beside the visibility, the tags take their own line. */
const MIN_TAGS_WIDTH = 125;

// A field is scrolled into view as it gains focus, so one that has it must lose it first.
const refocus = (input) => {
  input?.blur();
  input?.focus();
};

/**
 * What goes to OpenStreetMap beside the file, as `useDetailsForm` holds it. `ref.current.submit()`
 * resolves to whether it is fit to go, and if not, takes the user to the field at fault.
 */
const DetailsForm = ({ details, isLocked, ref }) => {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { fields, errors, change, submit } = details;
  const recent = useRecentDetails();
  const descriptionInput = useRef(null);
  const tagsInput = useRef(null);
  const [isChoosingVisibility, setIsChoosingVisibility] = useState(false);
  const [isTypingTags, setIsTypingTags] = useState(false);
  // There is room for one line of suggestions, which follows the field that was used last.
  const [lastField, setLastField] = useState('description');
  const tags = splitTags(fields.tags);
  const helpedField = isLocked ? null : lastField;

  const handleTagsFocus = () => {
    setIsTypingTags(true);
    setLastField('tags');
  };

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
    <View style={styles.form}>
      <DescriptionField
        ref={descriptionInput}
        value={fields.description}
        recent={helpedField === 'description' ? recent.descriptions : []}
        error={errors.description}
        readOnly={isLocked}
        onFocus={() => setLastField('description')}
        onChange={(description) => change({ description })}
      />
      <Wrap style={styles.pair}>
        <VisibilityPicker
          value={fields.visibility}
          isInvalid={Boolean(errors.visibility)}
          disabled={isLocked}
          onPress={() => setIsChoosingVisibility(true)}
        />
        <TextField
          ref={tagsInput}
          isLabelHidden
          icon="pricetags-outline"
          label={t('traces.form.tags')}
          placeholder={t('traces.form.tags')}
          value={fields.tags}
          error={errors.tags}
          readOnly={isLocked}
          autoCapitalize="none"
          returnKeyType="done"
          onFocus={handleTagsFocus}
          onBlur={() => setIsTypingTags(false)}
          onChangeText={(text) => change({ tags: text })}
          style={[styles.tags, { flexBasis: MIN_TAGS_WIDTH * fontScale }]}
        />
      </Wrap>
      {helpedField === 'tags' && !errors.tags && (
        <Suggestions
          label={t('traces.form.recentTags')}
          icon="add"
          values={recent.tags.filter((tag) => !tags.includes(tag))}
          onChoose={(tag) => change({ tags: [...tags, tag].join(', ') })}
        />
      )}
      {isTypingTags ? (
        !errors.tags && <FieldNote hint={t('traces.form.tagsHint')} />
      ) : (
        <FieldNote
          hint={t(`common.visibility.exposes.${fields.visibility}`)}
          error={errors.visibility}
        />
      )}
      <VisibilitySheet
        visible={isChoosingVisibility}
        title={t('common.visibility.label')}
        value={fields.visibility}
        error={errors.visibility}
        onChange={(visibility) => change({ visibility })}
        onClose={() => setIsChoosingVisibility(false)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  form: { gap: 8 },
  pair: { alignItems: 'flex-start', gap: 8 },
  tags: { flexGrow: 1, maxWidth: '100%' },
});

export default DetailsForm;
