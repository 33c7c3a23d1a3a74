import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/SegmentedControl';
import { ConditionsCard } from './conditions/ConditionsCard';
import { OrderCard } from './order/OrderCard';
import { QueryCard } from './query/QueryCard';
import type { ViewDraft } from './useViewDraft';

const MODES = ['conditions', 'query'] as const;

/** A view keeps the input of both modes, so switching loses nothing. */
export function DefinitionForm({ draft }: { draft: ViewDraft }) {
  const { t } = useTranslation();
  const { view, previewResult, changeView, setQuery } = draft;
  const errors = previewResult.ok ? [] : previewResult.errors;
  return (
    <>
      <SegmentedControl
        label={t('viewEditor.mode')}
        options={MODES.map(value => ({
          value,
          label: t(`viewEditor.modes.${value}`),
        }))}
        value={view.mode}
        onChange={mode => changeView({ mode })}
      />
      {view.mode === 'query' ? (
        <QueryCard query={view.query} errors={errors} onChange={setQuery} />
      ) : (
        <>
          <ConditionsCard view={view} errors={errors} onChange={changeView} />
          <OrderCard view={view} errors={errors} onChange={changeView} />
        </>
      )}
    </>
  );
}
