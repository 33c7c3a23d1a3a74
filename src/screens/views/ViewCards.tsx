import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/sheet/Sheet';
import type { View } from '../../core/views/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectViews } from '../../store/settingsSlice';
import { deleteView, moveView } from '../../store/settingsThunks';
import { DeleteViewSheet } from '../../components/view/DeleteViewSheet';
import { ReorderableList } from './reorder/ReorderableList';
import { ViewCard } from './ViewCard';
import {
  COMMAND_ICONS,
  getViewCommands,
  type ViewCommand,
} from './viewCommands';

export function ViewCards() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const views = useAppSelector(selectViews);
  const [optionsViewId, setOptionsViewId] = useState<string | null>(null);
  const [viewToDelete, setViewToDelete] = useState<View | null>(null);
  const optionsView = views.find(view => view.id === optionsViewId);

  function moveViewTo(viewId: string, toIndex: number) {
    void dispatch(moveView({ viewId, toIndex }));
    AccessibilityInfo.announceForAccessibility(
      t('viewList.moved', { position: toIndex + 1, count: views.length }),
    );
  }

  function runCommand(view: View, command: ViewCommand) {
    setOptionsViewId(null);
    switch (command) {
      case 'edit':
        return navigation.navigate('ViewEditor', { viewId: view.id });
      case 'moveUp':
        return moveViewTo(view.id, views.indexOf(view) - 1);
      case 'moveDown':
        return moveViewTo(view.id, views.indexOf(view) + 1);
      case 'delete':
        return setViewToDelete(view);
    }
  }

  function getCommands(view: View) {
    return getViewCommands(views.indexOf(view), views.length);
  }

  return (
    <>
      <ReorderableList
        items={views}
        onMove={moveViewTo}
        renderItem={view => (
          <ViewCard
            view={view}
            commands={getCommands(view)}
            onCommand={command => runCommand(view, command)}
            onShowOptions={() => setOptionsViewId(view.id)}
          />
        )}
      />
      <Sheet
        isOpen={optionsView !== undefined}
        title={optionsView?.name ?? ''}
        onClose={() => setOptionsViewId(null)}
      >
        <ListCard isFlush>
          {optionsView &&
            getCommands(optionsView).map(command => (
              <ListRow
                key={command}
                icon={COMMAND_ICONS[command]}
                label={t(`viewList.options.${command}`)}
                isDestructive={command === 'delete'}
                trailingIcon={null}
                onPress={() => runCommand(optionsView, command)}
              />
            ))}
        </ListCard>
      </Sheet>
      <DeleteViewSheet
        view={viewToDelete}
        onClose={() => setViewToDelete(null)}
        onConfirm={view => void dispatch(deleteView(view.id))}
      />
    </>
  );
}
