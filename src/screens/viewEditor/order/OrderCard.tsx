import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldError } from '../../../components/FieldError';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { OptionSheet } from '../../../components/sheet/OptionSheet';
import { CONDITION_GROUP_KEYS } from '../../../core/views/conditionOrder';
import { getPropertyLabel } from '../../../i18n/conditionLabels';
import { formatQueryError } from '../../../i18n/viewLabels';
import { createPropertyOption } from '../propertyOptions';
import type { FormCardProps } from '../useViewDraft';
import { SortSheet } from './SortSheet';

const NO_GROUP_KEY = '';

export function OrderCard({ view, errors, onChange }: FormCardProps) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'sort' | 'group' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const error = errors.find(({ source }) => source !== 'condition');

  function summarizeSort(): string {
    const [first, ...rest] = view.sort.map(rule => getPropertyLabel(rule.key));
    if (first === undefined) return t('viewEditor.sort.default');
    if (rest.length === 0) return first;
    return t('viewEditor.sort.then', {
      first,
      rest: rest.join(', ').toLowerCase(),
    });
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon="sort"
          label={t('viewEditor.sort.label')}
          value={summarizeSort()}
          onPress={() => setOpenSheet('sort')}
        />
        <ListRow
          icon="rows"
          label={t('viewEditor.group.label')}
          value={
            view.groupBy
              ? getPropertyLabel(view.groupBy)
              : t('viewEditor.group.none')
          }
          onPress={() => setOpenSheet('group')}
        />
      </ListCard>
      {error && <FieldError message={formatQueryError(error)} />}
      <SortSheet
        isOpen={openSheet === 'sort'}
        rules={view.sort}
        onChange={sort => onChange({ sort })}
        onClose={closeSheet}
      />
      <OptionSheet<string>
        isOpen={openSheet === 'group'}
        title={t('viewEditor.group.title')}
        options={[
          {
            value: NO_GROUP_KEY,
            label: t('viewEditor.group.none'),
            icon: 'minus',
          },
          ...CONDITION_GROUP_KEYS.map(createPropertyOption),
        ]}
        selectedValue={view.groupBy ?? NO_GROUP_KEY}
        onSelect={key =>
          onChange({ groupBy: key === NO_GROUP_KEY ? null : key })
        }
        onClose={closeSheet}
      />
    </>
  );
}
