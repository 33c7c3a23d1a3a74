import { useEffect, useState } from 'react';
import { DiscardChangesSheet } from '../../components/sheet/DiscardChangesSheet';
import type { RootScreenProps } from '../../navigation/types';
import { ScopeEditor } from './ScopeEditor';
import { ScopeLoader } from './ScopeLoader';

export function ScopeScreen({ navigation }: RootScreenProps<'Scope'>) {
  const [status, setStatus] = useState<'unchanged' | 'changed' | 'saved'>(
    'unchanged',
  );

  // In an effect, so that the discard prompt is disabled first.
  useEffect(() => {
    if (status === 'saved') navigation.goBack();
  }, [navigation, status]);

  return (
    <>
      <ScopeLoader>
        {form => (
          <ScopeEditor
            form={form}
            onEdit={values =>
              setStatus(
                JSON.stringify(values) === JSON.stringify(form.values)
                  ? 'unchanged'
                  : 'changed',
              )
            }
            onSaved={() => setStatus('saved')}
          />
        )}
      </ScopeLoader>
      <DiscardChangesSheet hasChanges={status === 'changed'} />
    </>
  );
}
