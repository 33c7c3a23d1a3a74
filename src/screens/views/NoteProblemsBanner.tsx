import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/sheet/Sheet';
import { getBaseName } from '../../core/paths';
import { formatErrorMessage } from '../../i18n/errorMessages';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { refreshVault } from '../../store/refreshVault';
import { selectNoteProblems } from '../../store/taskSelectors';

export function NoteProblemsBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const problems = useAppSelector(selectNoteProblems);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [firstProblem] = problems;
  if (firstProblem === undefined) return null;

  return (
    <>
      <Banner
        tone="warning"
        message={t('viewList.noteProblems.banner', {
          name: getBaseName(firstProblem.path),
          count: problems.length,
          otherCount: problems.length - 1,
        })}
        action={{
          label: t('viewList.noteProblems.action'),
          onPress: () => setIsSheetOpen(true),
        }}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={t('viewList.noteProblems.title')}
        isScrollable={false}
        onClose={() => setIsSheetOpen(false)}
        footer={
          <Button
            label={t('common.retry')}
            variant="tonal"
            onPress={() => {
              setIsSheetOpen(false);
              void dispatch(refreshVault());
            }}
          />
        }
      >
        <FlatList
          data={problems}
          keyExtractor={({ path, code }) => `${code}:${path}`}
          ItemSeparatorComponent={Divider}
          renderItem={({ item }) => (
            <ListRow
              icon="note"
              label={getBaseName(item.path)}
              detail={formatErrorMessage(item)}
            />
          )}
        />
      </Sheet>
    </>
  );
}
