import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CodeBlock } from '../../../components/CodeBlock';
import { FieldError } from '../../../components/FieldError';
import { useServices } from '../../../components/ServicesContext';
import { getEffectiveGlobalQuery } from '../../../core/query/compileQuery';
import { findQueryBlocks } from '../../../core/query/findQueryBlocks';
import type { QueryError } from '../../../core/views/types';
import { formatQueryError } from '../../../i18n/viewLabels';
import { noticeShown } from '../../../store/feedbackSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectTaskContext } from '../../../store/taskSelectors';
import { spacing } from '../../../theme/metrics';
import { QueryInput } from './QueryInput';

const MAXIMUM_MESSAGE_COUNT = 3;

interface QueryCardProps {
  query: string;
  errors: QueryError[];
  onChange: (query: string) => void;
}

export function QueryCard({ query, errors, onChange }: QueryCardProps) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const dispatch = useAppDispatch();
  const context = useAppSelector(selectTaskContext);
  const [replacedQuery, setReplacedQuery] = useState('');
  const globalQuery = getEffectiveGlobalQuery(query, context);

  function changeQuery(text: string) {
    setReplacedQuery('');
    onChange(text);
  }

  async function pasteQuery() {
    // The system can deny access to the clipboard.
    const text = (await clipboard.readText().catch(() => '')).trim();
    if (text === '') {
      dispatch(noticeShown({ message: t('viewEditor.query.clipboardEmpty') }));
      return;
    }
    setReplacedQuery(query.trim());
    onChange(findQueryBlocks('', text)[0]?.query ?? text);
  }

  return (
    <Card style={styles.card}>
      <QueryInput
        query={query}
        errorLineNumbers={errors
          .filter(error => error.source === 'query')
          .map(error => error.lineNumber)}
        onChange={changeQuery}
      />
      {errors.slice(0, MAXIMUM_MESSAGE_COUNT).map(error => (
        <FieldError
          key={`${error.source} ${error.lineNumber}`}
          message={formatQueryError(error)}
        />
      ))}
      {replacedQuery !== '' && (
        <Banner
          tone="neutral"
          message={t('viewEditor.query.replaced')}
          action={{
            label: t('common.undo'),
            onPress: () => changeQuery(replacedQuery),
          }}
        />
      )}
      <Button
        label={t('viewEditor.query.paste')}
        icon="paste"
        variant="tonal"
        size="compact"
        onPress={() => void pasteQuery()}
        style={styles.pasteButton}
      />
      {globalQuery !== '' && (
        <>
          <AppText variant="caption" color="onSurfaceVariant">
            {t('viewEditor.query.globalQuery')}
          </AppText>
          <CodeBlock>{globalQuery}</CodeBlock>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  pasteButton: { alignSelf: 'flex-start' },
});
