import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/sheet/OptionSheet';
import { TextField } from '../../components/TextField';
import { removeNoteExtension } from '../../core/paths';
import { sortTexts } from '../../core/views/collation';
import { useAppSelector } from '../../store/hooks';
import { selectAllTasks } from '../../store/taskSelectors';
import type { DestinationFieldsProps } from './types';

export function InboxFields({
  settings,
  error,
  onChange,
}: DestinationFieldsProps) {
  const { t } = useTranslation();
  const tasks = useAppSelector(selectAllTasks);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const noteOptions = useMemo(
    () =>
      sortTexts([...new Set(tasks.map(task => task.path))]).map(path => ({
        value: path,
        label: removeNoteExtension(path),
      })),
    [tasks],
  );
  return (
    <>
      <TextField
        label={t('capture.destination.inboxPath')}
        hint={t('capture.destination.inboxHint')}
        error={error}
        value={settings.inboxPath}
        onChangeText={inboxPath => onChange({ inboxPath })}
        returnKeyType="done"
        isCode
      />
      {noteOptions.length > 0 && (
        <ListCard>
          <ListRow
            icon="note"
            label={t('capture.destination.chooseNote')}
            onPress={() => setIsSheetOpen(true)}
          />
        </ListCard>
      )}
      <OptionSheet
        isOpen={isSheetOpen}
        title={t('capture.destination.chooseNote')}
        options={noteOptions}
        selectedValue={settings.inboxPath}
        onSelect={inboxPath => onChange({ inboxPath })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
