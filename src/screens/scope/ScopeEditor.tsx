import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { BarHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { formatErrorMessage } from '../../i18n/errorMessages';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  saveScope,
  type ScopeForm,
  type ScopeValues,
} from '../../store/scopeThunks';
import { selectVaultName } from '../../store/sessionSlice';
import { getScopeState } from '../../vault/scope';
import { DirectoryTree } from './DirectoryTree';
import { TaskSyntaxFields } from './TaskSyntaxFields';

interface ScopeEditorProps {
  form: ScopeForm;
  /** Shown above the directories, unless the settings file has a problem. */
  banner?: ReactNode;
  /** Shown below the last field. */
  children?: ReactNode;
  onEdit?: (values: ScopeValues) => void;
  onSaved?: () => void;
}

export function ScopeEditor({
  form,
  banner,
  children,
  onEdit,
  onSaved,
}: ScopeEditorProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const vaultName = useAppSelector(selectVaultName);
  const [values, setValues] = useState(form.values);
  const [isSaving, setIsSaving] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function changeValues(change: Partial<ScopeValues>) {
    const changedValues = { ...values, ...change };
    setValues(changedValues);
    setErrorMessage(null);
    onEdit?.(changedValues);
  }

  async function saveValues() {
    if (getScopeState(values, '') === 'excluded') {
      setErrorMessage(t('setup.scope.nothingSelected'));
      return;
    }
    setIsSaving(true);
    setErrorMessage(null);
    try {
      const globalFilter = values.globalFilter?.trim() || null;
      await dispatch(saveScope({ ...values, globalFilter })).unwrap();
      onSaved?.();
    } catch (error) {
      setErrorMessage(formatErrorMessage(error));
    } finally {
      setIsSaving(false);
    }
  }

  return (
    <Screen
      isScrollable={false}
      header={<BarHeader title={t('setup.scope.title')} />}
      footer={
        <>
          {errorMessage !== null && (
            <Banner tone="error" message={errorMessage} />
          )}
          <Button
            label={t('common.save')}
            isLoading={isSaving}
            onPress={() => void saveValues()}
          />
        </>
      }
    >
      <DirectoryTree
        root={form.root}
        scope={values}
        onChange={changeValues}
        header={
          <>
            {form.settingsProblem ? (
              <Banner
                tone="warning"
                message={formatErrorMessage(form.settingsProblem)}
              />
            ) : (
              banner
            )}
            <SectionLabel>
              {t('setup.scope.directories', { vaultName })}
            </SectionLabel>
          </>
        }
        footer={
          <>
            <TaskSyntaxFields values={values} onChange={changeValues} />
            {children}
          </>
        }
      />
    </Screen>
  );
}
