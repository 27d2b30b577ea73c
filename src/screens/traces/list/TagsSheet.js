import { splitTags } from '@treadline/contract/trace-details.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import Sheet from '../../../components/Sheet.js';
import TextField from '../../../components/TextField.js';
import { fieldErrors } from '../field-errors.js';
import Suggestions from '../Suggestions.js';
import { useRecentDetails } from '../use-recent-details.js';

/** Edits the tags that all of `traces` have. Those that only some have are left alone. */
const TagsSheet = ({ traces, note, onSave, onClose }) => {
  const { t } = useTranslation();
  const recent = useRecentDetails();
  const common = traces[0].tags.filter((tag) => traces.every(({ tags }) => tags.includes(tag)));
  const [text, setText] = useState(common.join(', '));
  const tags = splitTags(text);
  const error = fieldErrors(t, { tags: text }).tags;

  const handleSave = () =>
    onSave({ added: tags, removed: common.filter((tag) => !tags.includes(tag)) });

  return (
    <Sheet
      visible
      title={t('library.tags.title', { count: traces.length })}
      onClose={onClose}
      footer={<Button label={t('common.save')} disabled={Boolean(error)} onPress={handleSave} />}
    >
      <TextField
        label={t('traces.form.tags')}
        hint={t('library.tags.hint')}
        value={text}
        error={error}
        autoCapitalize="none"
        returnKeyType="done"
        onChangeText={setText}
      />
      <Suggestions
        label={t('traces.form.recentTags')}
        icon="add"
        values={recent.tags.filter((tag) => !tags.includes(tag))}
        onChoose={(tag) => setText([...tags, tag].join(', '))}
      />
      {note && <AppText variant="secondary">{note}</AppText>}
    </Sheet>
  );
};

export default TagsSheet;
