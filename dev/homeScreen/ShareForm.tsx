import type { CaptureParams } from '../../src/navigation/types';

const FIELD_LABELS: Partial<Record<keyof CaptureParams, string>> = {
  title: 'Page title or subject',
  url: 'Page URL',
  messageId: 'Mail message ID',
  text: 'Selected text',
};

/** Stands in for another app's share sheet. */
export function ShareForm({
  onOpenLink,
}: {
  onOpenLink: (url: string) => void;
}) {
  function shareItem(formData: FormData) {
    const query = Object.keys(FIELD_LABELS)
      .filter(name => formData.get(name))
      .map(
        name => `${name}=${encodeURIComponent(formData.get(name) as string)}`,
      );
    onOpenLink(`checkline://capture?${query.join('&')}`);
  }

  return (
    <form action={shareItem}>
      <fieldset className="panel">
        <legend>Share an item</legend>
        {Object.entries(FIELD_LABELS).map(([name, label]) => (
          <label key={name}>
            {label}
            <input name={name} />
          </label>
        ))}
        <button>Share to Checkline</button>
      </fieldset>
    </form>
  );
}
