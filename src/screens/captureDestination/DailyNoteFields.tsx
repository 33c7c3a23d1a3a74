import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/sheet/OptionSheet';
import { TextField } from '../../components/TextField';
import { useLoadedValue } from '../../components/useLoadedValue';
import { findPathProblem } from '../../core/capture/destination';
import { getHeadingText } from '../../core/capture/insertTaskLine';
import { normalizePath } from '../../core/paths';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { loadDirectoryTree } from '../../store/scopeThunks';
import { selectDirectories, selectHeadings } from '../../store/taskSelectors';
import type { DirectoryNode } from '../../vault/scan/directoryTree';
import type { DestinationFieldsProps } from './types';

function listDescendantPaths({ children }: DirectoryNode): string[] {
  return children.flatMap(child => [child.path, ...listDescendantPaths(child)]);
}

/** Every directory of the vault; until they are listed, those that have tasks. */
function useDirectoryPaths(): string[] {
  const dispatch = useAppDispatch();
  const taskDirectories = useAppSelector(selectDirectories);
  const paths = useLoadedValue(async () =>
    listDescendantPaths(await dispatch(loadDirectoryTree()).unwrap()),
  );
  return paths.status === 'loaded' ? paths.value : taskDirectories;
}

function parseTypedDirectory(text: string): string | null {
  return findPathProblem(text) ? null : normalizePath(text);
}

export function DailyNoteFields({
  settings,
  error,
  onChange,
}: DestinationFieldsProps) {
  const { t } = useTranslation();
  const directoryPaths = useDirectoryPaths();
  const vaultHeadings = useAppSelector(selectHeadings);
  const [openSheet, setOpenSheet] = useState<'directory' | 'heading' | null>(
    null,
  );
  const { dailyFolder, dailyPattern } = settings;
  const heading = settings.heading ?? '';
  const getDirectoryLabel = (path: string) =>
    path || t('capture.destination.root');
  const getHeadingLabel = (text: string) =>
    getHeadingText(text) || t('capture.destination.noHeading');

  return (
    <>
      <ListCard>
        <ListRow
          icon="directory"
          label={t('capture.destination.directory')}
          value={getDirectoryLabel(dailyFolder)}
          onPress={() => setOpenSheet('directory')}
        />
        <ListRow
          icon="heading"
          label={t('capture.destination.heading')}
          value={getHeadingLabel(heading)}
          onPress={() => setOpenSheet('heading')}
        />
      </ListCard>
      <TextField
        label={t('capture.destination.pattern')}
        hint={t('capture.destination.patternHint')}
        error={error}
        value={dailyPattern}
        onChangeText={text => onChange({ dailyPattern: text })}
        returnKeyType="done"
        isCode
      />
      <OptionSheet
        isOpen={openSheet === 'directory'}
        title={t('capture.destination.directory')}
        options={
          openSheet === 'directory'
            ? [...new Set(['', dailyFolder, ...directoryPaths])].map(path => ({
                value: path,
                label: getDirectoryLabel(path),
              }))
            : []
        }
        selectedValue={dailyFolder}
        searchPlaceholder={t('capture.destination.directoryPlaceholder')}
        parseTypedValue={parseTypedDirectory}
        onSelect={path => onChange({ dailyFolder: path })}
        onClose={() => setOpenSheet(null)}
      />
      <OptionSheet
        isOpen={openSheet === 'heading'}
        title={t('capture.destination.heading')}
        options={
          openSheet === 'heading'
            ? [...new Set(['', heading, ...vaultHeadings])].map(text => ({
                value: text,
                label: getHeadingLabel(text),
              }))
            : []
        }
        selectedValue={heading}
        searchPlaceholder={t('capture.destination.headingPlaceholder')}
        parseTypedValue={text => (getHeadingText(text) ? text : null)}
        onSelect={text => onChange({ heading: text || null })}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
